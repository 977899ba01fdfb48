import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { encodeUtf8 } from '../domain/text';
import { decodeSupplementaryReferences } from './characterReferences';
import { listStringItems, subsetSharedStrings } from './sharedStrings';

export const MIN_SLICE_BYTES = 512 * 1024;
// SheetJS parses the common parts, such as the styles, again for each slice. This bounds that cost.
const SLICE_TO_COMMON_SIZE_RATIO = 10;
const ROOT_SEARCH_BYTES = 4096;
const EMPTY_WORKSHEET_XML = '<worksheet><sheetData/></worksheet>';

// SheetJS numbers a row without an `r` attribute from the previous one, and skips a self-closing
// row, so neither can start a slice. The group is the namespace prefix.
const ROW_BOUNDARY_PATTERN = /<\/((?:\w+:)?)row>(?=\s*<\1row\b[^>]*\sr=[^>]*[^/>]>)/;

const createDecoder = bytes => new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');

const decodeXml = bytes => createDecoder(bytes).decode(bytes);

const encodeXml = xml => encodeUtf8(decodeSupplementaryReferences(xml));

const countBytes = (parts, names) => names.reduce((sum, name) => sum + parts[name].length, 0);

/** A part can have any name, so its root element identifies it. */
const findPartNames = (parts, rootName) => {
  const rootPattern = new RegExp(`<(?:\\w+:)?${rootName}[\\s>]`);
  return Object.keys(parts).filter(name =>
    rootPattern.test(decodeXml(parts[name].subarray(0, ROOT_SEARCH_BYTES)))
  );
};

/** Yields worksheets of consecutive rows, each with the `byteCount` of `bytes` that it consumed. */
function* sliceWorksheet(bytes, sliceBytes) {
  const decoder = createDecoder(bytes);
  let xml = '';
  let startOffset = 0;
  for (let offset = 0; offset < bytes.length; offset += sliceBytes) {
    const chunk = decoder.decode(bytes.subarray(offset, offset + sliceBytes), { stream: true });
    const boundary = offset > 0 && chunk.match(ROW_BOUNDARY_PATTERN);
    if (!boundary) {
      xml += chunk;
      continue;
    }
    const [endTag, prefix] = boundary;
    const endIndex = boundary.index + endTag.length;
    yield {
      xml: `${xml}${chunk.slice(0, endIndex)}</${prefix}sheetData></${prefix}worksheet>`,
      byteCount: offset - startOffset,
    };
    xml = `<${prefix}worksheet><${prefix}sheetData>${chunk.slice(endIndex)}`;
    startOffset = offset;
  }
  yield { xml, byteCount: bytes.length - startOffset };
}

/** Yields an XML text for each of `worksheets`, about `sliceBytes` in total at a time. */
function* batchWorksheets(worksheets, sliceBytes) {
  const createBatch = () => ({ xmls: worksheets.map(() => EMPTY_WORKSHEET_XML), byteCount: 0 });
  let batch = createBatch();
  for (const [index, bytes] of worksheets.entries()) {
    for (const { xml, byteCount } of sliceWorksheet(bytes, sliceBytes)) {
      // Only a worksheet's last slice is below `sliceBytes`, so no batch gets two of its slices.
      if (batch.byteCount >= sliceBytes) {
        yield batch;
        batch = createBatch();
      }
      batch.xmls[index] = xml;
      batch.byteCount += byteCount;
    }
  }
  yield batch;
}

/**
 * Splits an XLSX workbook into small ones, because SheetJS needs over ten times a workbook's
 * expanded size in memory. Each slice has every sheet, some of the rows at their original row
 * numbers, and the shared strings of those rows. A sheet's merged ranges come with its last rows.
 *
 * @param {Object<string, Uint8Array>} parts By entry name.
 * @returns {Iterable<{ parts: Object<string, Uint8Array>, fraction: number }>} `fraction` is the
 *   share of the worksheets' bytes that precedes the slice.
 */
export function* sliceWorkbook(parts) {
  const worksheetNames = findPartNames(parts, 'worksheet');
  const [tableName] = findPartNames(parts, 'sst');
  const commonNames = Object.keys(parts).filter(
    name => name !== tableName && !worksheetNames.includes(name)
  );
  const commonParts = Object.fromEntries(
    commonNames.map(name => [
      name,
      name.endsWith('.xml') ? encodeXml(decodeXml(parts[name])) : parts[name],
    ])
  );
  const stringItems = tableName && listStringItems(decodeXml(parts[tableName]));

  const createParts = xmls => {
    const subset = tableName && subsetSharedStrings(stringItems, xmls);
    const sliceParts = { ...commonParts };
    if (subset) sliceParts[tableName] = encodeXml(subset.tableXml);
    for (const [index, xml] of (subset?.worksheetXmls ?? xmls).entries()) {
      sliceParts[worksheetNames[index]] = encodeXml(xml);
    }
    return sliceParts;
  };

  const worksheets = worksheetNames.map(name => parts[name]);
  const sliceBytes = Math.max(
    MIN_SLICE_BYTES,
    SLICE_TO_COMMON_SIZE_RATIO * countBytes(parts, commonNames)
  );
  let fraction = 0;
  for (const { xmls, byteCount } of batchWorksheets(worksheets, sliceBytes)) {
    yield { parts: createParts(xmls), fraction };
    fraction += byteCount / countBytes(parts, worksheetNames);
  }
}
