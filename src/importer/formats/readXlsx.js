import { AppError } from '../../domain/AppError';
import { getBuiltInFormat } from '../numberCells';
import { SizeBudget } from '../sizeLimits';
import { SheetBuilder } from './SheetBuilder';
import { createWorksheetHandlers, readStringItem } from './xlsxCells';
import { XlsxPackage } from './xlsxPackage';
import { createAttributeReader } from './xmlScanner';

const [readName, readState, readId, readDate1904, readFormatId, readFormatCode] = [
  'name',
  'state',
  'id',
  'date1904',
  'numFmtId',
  'formatCode',
].map(createAttributeReader);

const findRelationship = (relationships, type) =>
  relationships.find(relationship => relationship.type === type);

/** Resolves to the visible worksheets, each with its name and part, and the date system. */
const readWorkbookPart = async (xlsx, workbookPart, relationships) => {
  const workbook = { worksheets: [], date1904: false };
  await xlsx.scanPart(workbookPart, 'workbook', {
    workbookPr: attributes => {
      workbook.date1904 ||= ['1', 'true'].includes(readDate1904(attributes));
    },
    sheet: attributes => {
      if (/hidden/i.test(readState(attributes) ?? '')) return;
      const { type, part } = relationships.find(({ id }) => id === readId(attributes));
      if (type !== 'worksheet') return;
      if (!part) throw new RangeError(`The package has no part for sheet ${readName(attributes)}`);
      workbook.worksheets.push({ name: readName(attributes), part });
    },
  });
  return workbook;
};

/** Resolves to the number format of each cell style. */
const readNumberFormats = async (xlsx, stylesPart, budget) => {
  const codesById = new Map();
  const formatIds = [];
  let isInCellStyles = false;
  await xlsx.scanPart(stylesPart, 'styleSheet', {
    cellStyleXfs: () => {
      isInCellStyles = false;
    },
    cellXfs: () => {
      isInCellStyles = true;
    },
    xf: attributes => {
      budget.addCells(1);
      if (isInCellStyles) formatIds.push(Number(readFormatId(attributes)));
    },
    // Those that follow the cell styles belong to conditional formats.
    numFmt: attributes => {
      if (!isInCellStyles)
        codesById.set(Number(readFormatId(attributes)), readFormatCode(attributes));
    },
  });
  return formatIds.map(id => codesById.get(id) ?? getBuiltInFormat(id));
};

const readSharedStrings = async (xlsx, stringsPart, budget) => {
  const strings = [];
  const addString = (_, content) => {
    budget.addCells(1);
    strings.push(readStringItem(content));
  };
  await xlsx.scanPart(stringsPart, 'sst', { si: addString }, 'si');
  return strings;
};

/** Returns the visible sheets of an XLSX workbook. Each part is inflated and scanned once. */
export const readXlsx = async (bytes, options) => {
  const budget = new SizeBudget();
  const xlsx = new XlsxPackage(bytes, budget, options);
  const mainPart = findRelationship(await xlsx.listRelationships(), 'officeDocument')?.part;
  const relationships = mainPart ? await xlsx.listRelationships(mainPart.name) : [];
  if (!findRelationship(relationships, 'worksheet') || mainPart.name.endsWith('.bin')) {
    throw new AppError('file_unsupported', 'The ZIP archive has no XML workbook with a worksheet');
  }

  const { worksheets, date1904 } = await readWorkbookPart(xlsx, mainPart, relationships);
  const styles = findRelationship(relationships, 'styles');
  // Some writers reference a string table that they neither use nor include.
  const stringsPart = findRelationship(relationships, 'sharedStrings')?.part;
  const lookups = {
    date1904,
    formats: styles ? await readNumberFormats(xlsx, styles.part, budget) : [],
    strings: stringsPart ? await readSharedStrings(xlsx, stringsPart, budget) : [],
  };

  const sheets = [];
  // With the smallest first, a large sheet does not use up the budget of the others.
  const entries = [...worksheets.entries()];
  entries.sort(([, first], [, second]) => first.part.size - second.part.size);
  for (const [index, { name, part }] of entries) {
    const builder = new SheetBuilder(budget);
    sheets[index] = await builder.buildSheet(name, () =>
      xlsx.scanPart(part, 'worksheet', createWorksheetHandlers(builder, lookups), 'row')
    );
  }
  return sheets;
};
