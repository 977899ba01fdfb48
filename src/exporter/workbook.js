import { strFromU8, unzipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import {
  findElement,
  getCellAddress,
  getChildElements,
  replaceElement,
} from 'write-excel-file/utility';

import { createCheckpoint, scaleProgress } from '../tasks';
import { createRowSerializer, serializeSharedString } from './rowMarkup';
import { createZipWriter } from './zipWriter';

/**
 * @typedef {object} Table A worksheet with a header row and one row per record.
 * @property {string} name
 * @property {{ title: string, width: number, getValue: Function }[]} columns At most 26.
 * @property {object[]} records
 */

const BATCH_SIZE = 200;
const FIRST_RECORD_ROW_NUMBER = 2;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
// The rest of the progress belongs to the shared strings.
const ROWS_PROGRESS_SHARE = 0.85;

const DEFAULT_FONT = { fontFamily: 'Calibri', fontSize: 11 };
export const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#E9EEF6' };

const buildHeaderSheet = ({ name, columns, records }) => ({
  sheet: name,
  data: [columns.map(({ title }) => ({ value: title, ...HEADER_STYLE }))],
  columns: columns.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
  autoFilter: {
    from: { row: 1, column: 1 },
    to: { row: records.length + 1, column: columns.length },
  },
});

/** Returns the XML parts, by path, of the workbook without its tables' records. */
const writeTemplateParts = async (firstSheet, tables) => {
  const sheets = [firstSheet, ...tables.map(buildHeaderSheet)];
  const buffer = await writeExcelFile(sheets, DEFAULT_FONT).toArrayBuffer();
  const entries = Object.entries(unzipSync(new Uint8Array(buffer)));
  return new Map(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
};

const extendDimension = (sheetXml, { columns, records }) => {
  const range = `A1:${getCellAddress(records.length, columns.length - 1)}`;
  return replaceElement(
    sheetXml,
    findElement(sheetXml, 'dimension'),
    `<dimension ref="${range}"/>`
  );
};

/** Writes the part `xml`, with the markup of `elements` inserted before `closingTag`. */
const writeExtendedPart = async (entry, { xml, closingTag, elements, serialize }, options) => {
  const passCheckpoint = createCheckpoint(options);
  const insertionIndex = xml.lastIndexOf(closingTag);
  entry.write(xml.slice(0, insertionIndex));
  for (let startIndex = 0; startIndex < elements.length; startIndex += BATCH_SIZE) {
    await passCheckpoint(startIndex / elements.length);
    const batch = elements.slice(startIndex, startIndex + BATCH_SIZE);
    entry.write(batch.map((element, index) => serialize(element, startIndex + index)).join(''));
  }
  entry.end(xml.slice(insertionIndex));
};

const describeTablePart = (table, templateXml, serializeRow) => ({
  xml: extendDimension(templateXml, table),
  closingTag: '</sheetData>',
  elements: table.records,
  serialize: (record, index) => {
    const values = table.columns.map(column => column.getValue(record));
    return serializeRow(values, FIRST_RECORD_ROW_NUMBER + index);
  },
});

/**
 * Returns the bytes of an XLSX workbook. write-excel-file builds a whole workbook in memory in one
 * blocking call, so it receives everything but the records, which are appended in batches.
 *
 * @param {object} firstSheet A small sheet in the format of write-excel-file.
 * @param {Table[]} tables
 * @param {import('../tasks/batches').TaskOptions} [options]
 */
export const writeWorkbook = async (firstSheet, tables, options) => {
  const parts = await writeTemplateParts(firstSheet, tables);
  const tablePaths = tables.map((_, index) => `xl/worksheets/sheet${index + 2}.xml`);
  const zip = createZipWriter();
  for (const [path, xml] of parts) {
    if (path !== SHARED_STRINGS_PATH && !tablePaths.includes(path)) zip.openEntry(path).end(xml);
  }

  const stringsXml = parts.get(SHARED_STRINGS_PATH);
  const stringCount = getChildElements(stringsXml, findElement(stringsXml, 'sst')).length;
  const { serializeRow, listNewStrings } = createRowSerializer(stringCount);
  const recordCount = tables.reduce((sum, { records }) => sum + records.length, 0);
  let progress = 0;

  for (const [index, table] of tables.entries()) {
    const path = tablePaths[index];
    const endProgress = progress + (ROWS_PROGRESS_SHARE * table.records.length) / recordCount;
    await writeExtendedPart(
      zip.openEntry(path),
      describeTablePart(table, parts.get(path), serializeRow),
      scaleProgress(options, progress, endProgress)
    );
    progress = endProgress;
  }

  await writeExtendedPart(
    zip.openEntry(SHARED_STRINGS_PATH),
    {
      xml: stringsXml,
      closingTag: '</sst>',
      elements: listNewStrings(),
      serialize: serializeSharedString,
    },
    scaleProgress(options, ROWS_PROGRESS_SHARE, 1)
  );
  return zip.closeArchive();
};
