import { describeIssue } from '../importer';
import { forEachInBatches } from '../tasks';
import { serializeCsv } from './csv';
import { sanitizeFileName } from './fileNames';
import { MIME_TYPE } from './mimeTypes';

/** Returns every issue of `issueGroups` as a CSV file, in the order of the source's rows. */
export const buildRowIssuesFile = async ({ sourceName, issueGroups, t }, options) => {
  const issues = issueGroups
    .flatMap(group => group.issues)
    .sort((first, second) => first.rowNumber - second.rowNumber);

  const rows = [
    ['row', 'value', 'reason', 'remedy'].map(name => t(`import:issues.columns.${name}`)),
  ];
  const appendIssue = issue => {
    const { reason, remedy } = describeIssue(issue, t);
    rows.push([issue.rowNumber, issue.value, reason, remedy]);
  };
  await forEachInBatches(issues, appendIssue, options);

  return {
    fileName: `${t('import:issues.fileName', { baseName: sanitizeFileName(sourceName) })}.csv`,
    mimeType: MIME_TYPE.CSV,
    content: serializeCsv(rows),
  };
};
