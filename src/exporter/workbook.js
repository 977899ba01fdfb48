import { strFromU8, unzipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { findElement, getChildElements } from 'write-excel-file/utility';

import { createYieldFunction, StepRunner } from '../tasks';
import { DEFAULT_FONT } from './cellStyles';
import { PRINT_LAYOUT_FEATURE } from './printLayout';
import { createRowSerializer, serializeSharedString } from './rowMarkup';
import {
  buildTableSheet,
  FIRST_RECORD_ROW_NUMBER,
  isCompactTable,
  prepareTableXml,
} from './tableSheet';
import { createZipWriter } from './zipWriter';

const BATCH_SIZE = 200;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Returns the XML parts of a workbook with `sheets`, by path. */
const writeParts = async sheets => {
  const options = { ...DEFAULT_FONT, features: [PRINT_LAYOUT_FEATURE] };
  const yieldIfDue = createYieldFunction();
  const buffer = await writeExcelFile(sheets, options).toArrayBuffer();
  await yieldIfDue();
  const entries = Object.entries(unzipSync(new Uint8Array(buffer)));
  return new Map(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
};

/** Writes the part `xml`, with the markup of `elements` inserted before `closingTag`. */
const writeExtendedPart = async (entry, { xml, closingTag, elements, serialize }, options) => {
  const yieldIfDue = createYieldFunction(options);
  const insertionIndex = xml.lastIndexOf(closingTag);
  entry.write(xml.slice(0, insertionIndex));
  for (let startIndex = 0; startIndex < elements.length; startIndex += BATCH_SIZE) {
    await yieldIfDue(startIndex / elements.length);
    const batch = elements.slice(startIndex, startIndex + BATCH_SIZE);
    entry.write(batch.map((element, index) => serialize(element, startIndex + index)).join(''));
  }
  entry.end(xml.slice(insertionIndex));
};

const describeTablePart = (table, sheetXml, serializeRow) => {
  const { xml, styledColumns } = prepareTableXml(sheetXml, table);
  const isCompact = isCompactTable(table);
  return {
    xml,
    closingTag: '</sheetData>',
    elements: table.records,
    serialize: (record, index) =>
      serializeRow(record, styledColumns, isCompact ? null : FIRST_RECORD_ROW_NUMBER + index),
  };
};

/**
 * Returns the bytes of an XLSX workbook. write-excel-file builds a whole workbook in memory in one
 * blocking call, so it receives everything but the records, which are appended in batches.
 *
 * @param {object} workbook
 * @param {object[]} [workbook.leadingSheets] Small sheets in the format of write-excel-file.
 * @param {import('./tableSheet').Table[]} workbook.tables
 */
export const writeWorkbook = async ({ leadingSheets = [], tables }, options) => {
  const parts = await writeParts([...leadingSheets, ...tables.map(buildTableSheet)]);
  const tablePaths = tables.map(
    (_, index) => `xl/worksheets/sheet${leadingSheets.length + index + 1}.xml`
  );
  const zip = createZipWriter();
  for (const [path, xml] of parts) {
    if (path !== SHARED_STRINGS_PATH && !tablePaths.includes(path)) zip.openEntry(path).end(xml);
  }

  const stringsXml = parts.get(SHARED_STRINGS_PATH);
  const stringCount = getChildElements(stringsXml, findElement(stringsXml, 'sst')).length;
  const { serializeRow, listNewStrings } = createRowSerializer(stringCount);
  const steps = new StepRunner(tables.length + 1, options);

  for (const [index, table] of tables.entries()) {
    const path = tablePaths[index];
    const part = describeTablePart(table, parts.get(path), serializeRow);
    await steps.runNext(step => writeExtendedPart(zip.openEntry(path), part, step));
  }

  const stringsPart = {
    xml: stringsXml,
    closingTag: '</sst>',
    elements: listNewStrings(),
    serialize: serializeSharedString,
  };
  await steps.runNext(step =>
    writeExtendedPart(zip.openEntry(SHARED_STRINGS_PATH), stringsPart, step)
  );
  return zip.closeArchive();
};
