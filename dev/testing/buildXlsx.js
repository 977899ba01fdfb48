import { strToU8, zipSync } from 'fflate';

const TYPE_PREFIX = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/';

const buildRelationships = entries =>
  `<Relationships>${entries
    .map(
      ([id, type, target]) =>
        `<Relationship Id="${id}" Type="${TYPE_PREFIX}${type}" Target="${target}"/>`
    )
    .join('')}</Relationships>`;

/**
 * Returns the XML parts of a workbook by name. Each option is the content of one element.
 *
 * @param {{ name?: string, state?: string, rowsXml: string, trailingXml?: string }[]} sheets
 */
export const buildXlsxParts = (
  sheets,
  { stringsXml = '', stylesXml = '', workbookXml = '' } = {}
) => {
  const sheetsXml = sheets.map(
    ({ name = 'Stock', state = 'visible' }, index) =>
      `<sheet name="${name}" state="${state}" r:id="s${index}"/>`
  );
  return {
    '_rels/.rels': buildRelationships([['w', 'officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ['t', 'sharedStrings', 'strings.xml'],
      ['y', 'styles', '/xl/styles.xml'],
      ...sheets.map((_, index) => [`s${index}`, 'worksheet', `../sheet${index}.xml`]),
    ]),
    'xl/workbook.xml': `<workbook>${workbookXml}<sheets>${sheetsXml.join('')}</sheets></workbook>`,
    'xl/strings.xml': `<sst>${stringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet>${stylesXml}</styleSheet>`,
    ...Object.fromEntries(
      sheets.map(({ rowsXml, trailingXml = '' }, index) => [
        `sheet${index}.xml`,
        `<worksheet><sheetData>${rowsXml}</sheetData>${trailingXml}</worksheet>`,
      ])
    ),
  };
};

/** Returns a ZIP archive of `parts` as a `Buffer`, which a test can damage. */
export const zipParts = (parts, { encodeXml = strToU8, level = 0 } = {}) => {
  const entries = Object.entries(parts).map(([name, xml]) => [name, encodeXml(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
};
