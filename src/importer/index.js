export { cleanText, getCellText, truncateText } from './cellText';
export { diffItems } from './diffItems';
export { guessMapping, listUnmappedFields } from './guessMapping';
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
export { DECIMAL_MARK, parseNumber } from './parseNumber';
export { readSheets } from './formats/readSheets';
export { describeIssue, findItemIssue, groupRowIssues } from './rowIssues';
export { findSavedTable, getImportOptions } from './savedTable';
export { createSheetClient } from './sheetClient';
export { checkFileSize, STATED_LIMITS } from './sizeLimits';
export { createTable, findDefaultTable, listHeaders } from './table';
export { checkHasItems, validateTable } from './validateTable';
