export { buildCsvFile, buildReportFile } from './resultFiles';
export { buildRowIssuesFile } from './rowIssuesFile';
export { buildTemplateFile } from './template';
export { buildShortMessage } from './shortMessage';
