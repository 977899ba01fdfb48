export { serializeCsv } from './csv';
export { buildExportFileName, sanitizeFileName } from './fileNames';
export { MIME_TYPE } from './mimeTypes';
export { buildResultsCsv } from './resultsCsv';
export { buildResultsReport } from './resultsReport';
