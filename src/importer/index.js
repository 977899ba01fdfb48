export { NOT_STOCKED_PATTERN } from './cellParsers';
export { cleanText, getCellText, readCell, truncateText } from './cellText';
export { diffItems } from './diffItems';
export { guessMapping, isBarcodeHeader, listUnmappedFields } from './guessMapping';
export { HEADER_SEARCH_ROW_COUNT, NO_HEADER_ROW } from './headerRow';
export {
  findBarcodeHeader,
  getSavedChoices,
  guessChoices,
  guessTagEncoding,
  restoreChoices,
  suggestTagEncoding,
} from './importChoices';
export {
  cleanListName,
  getDefaultListName,
  isListNameTaken,
  makeListNameUnique,
  removeExtension,
} from './listName';
export { formatNumberCell, formatPlainNumber, isDateCell } from './numberCells';
export { readNumberColumns } from './numberColumns';
export { DECIMAL_MARK, parseNumber, resolveNumber } from './parseNumber';
export { decodeText, encodeTextLike } from './formats/fileFormat';
export { getSeparatorLine, LINE_END_PATTERN, readDelimitedText } from './formats/readDelimitedText';
export { readSheets } from './formats/readSheets';
export { describeIssue, findItemIssue, groupRowIssues } from './rowIssues';
export { findSavedTable, getImportOptions } from './savedTable';
export { createSheetClient } from './sheetClient';
export { checkFileSize, STATED_LIMITS } from './sizeLimits';
export {
  createTable,
  findColumnIndex,
  findDefaultTable,
  listHeaders,
  listSampleCells,
  listSampleRows,
} from './table';
export { parseBarcode } from './tagCells';
export { checkHasItems, validateTable } from './validateTable';
