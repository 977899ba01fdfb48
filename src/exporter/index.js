export { serializeCsv } from './csv';
export { sanitizeFileName } from './fileNames';
export { MIME_TYPE } from './mimeTypes';
export { buildCsvFile, buildReportFile } from './resultFiles';
export { buildTemplateFile } from './template';
