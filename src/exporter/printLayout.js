import {
  appendMarkupInsideElement,
  findElement,
  prependMarkupInsideElement,
  sanitizeTextContent,
} from 'write-excel-file/utility';

const A4_PAPER_SIZE = 9;
const TABLE_LAYOUT = 'orientation="landscape" fitToHeight="0"';
const SINGLE_PAGE_LAYOUT = 'orientation="portrait" fitToHeight="1"';

// Excel requires these elements in this order, after every other one that a sheet has here.
const serializePageSetup = ({ stickyRowsCount }) =>
  [
    '<pageMargins left="0.5" right="0.5" top="0.8" bottom="0.6" header="0.4" footer="0.3"/>',
    `<pageSetup paperSize="${A4_PAPER_SIZE}" ${stickyRowsCount ? TABLE_LAYOUT : SINGLE_PAGE_LAYOUT}/>`,
    // The sheet name on the left, and "page / page count" on the right.
    '<headerFooter><oddHeader>&amp;L&amp;B&amp;A&amp;R&amp;P / &amp;N</oddHeader></headerFooter>',
  ].join('');

const enableFitToPage = xml =>
  prependMarkupInsideElement(
    xml,
    findElement(xml, 'worksheet'),
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>'
  );

const serializePrintTitle = ({ sheet, stickyRowsCount }, index) => {
  if (!stickyRowsCount) return '';
  const range = sanitizeTextContent(`'${sheet}'!$1:$${stickyRowsCount}`);
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${range}</definedName>`;
};

const addPrintTitles = (xml, sheetsOptions) =>
  appendMarkupInsideElement(
    xml,
    findElement(xml, 'definedNames'),
    sheetsOptions.map(serializePrintTitle).join('')
  );

/**
 * A write-excel-file feature that prints each sheet one page wide. A sheet with a frozen header
 * repeats it on every page, and any other sheet fits on one page.
 */
export const PRINT_LAYOUT_FEATURE = {
  files: {
    transform: {
      'xl/worksheets/sheet{id}.xml': { insert: serializePageSetup, transform: enableFitToPage },
      'xl/workbook.xml': { transform: addPrintTitles },
    },
  },
};
