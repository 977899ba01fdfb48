import { SOURCE_TYPE } from '../domain/records';
import { buildTemplateFile, MIME_TYPE, sanitizeFileName, serializeCsv } from '../exporter';
import { checkFileSize, cleanText, readSheets, removeExtension, truncateText } from '../importer';
import { forEachInBatches } from '../tasks';

/**
 * @typedef {object} Source A parsed file or link.
 * @property {string} sourceType A `SOURCE_TYPE` value.
 * @property {string} sourceRef
 * @property {string} fileName
 * @property {unknown} fileReference Reopens a picked file on this phone, or `null`.
 * @property {number} readAt
 * @property {import('../importer/sheetRows').Sheet[]} sheets
 */

const getFileName = file => truncateText(cleanText(file.name));

/** Resolves to the `Source` of a picked file. */
export const readFileSource =
  (file, task) =>
  async (dispatch, getState, { clock }) => {
    checkFileSize(file.size);
    return {
      sourceType: SOURCE_TYPE.FILE,
      sourceRef: getFileName(file),
      fileName: getFileName(file),
      fileReference: file.reference,
      readAt: clock.getTime(),
      sheets: await readSheets(await file.readBytes(), task),
    };
  };

/** Resolves to the `Source` behind a public link. */
export const readLinkSource =
  (link, task) =>
  async (dispatch, getState, { clock, sheetClient }) => {
    const sourceRef = cleanText(link);
    const readAt = clock.getTime();
    const { bytes, fileName, tabName } = await sheetClient.downloadSheet(sourceRef, task);
    const sheets = await readSheets(bytes, task);
    return {
      sourceType: SOURCE_TYPE.SHEET,
      sourceRef,
      fileName,
      fileReference: null,
      readAt,
      sheets: sheets.map(sheet => ({ ...sheet, name: sheet.name ?? tabName })),
    };
  };

/** Reads the source of `list` again. Resolves to `null` if this phone cannot open its file. */
export const readListSource =
  (list, task) =>
  async (dispatch, getState, { database, files }) => {
    if (list.sourceType === SOURCE_TYPE.SHEET) {
      return dispatch(readLinkSource(list.sourceRef, task));
    }

    const reference = await database.readFileReference(list.id);
    const file = reference && (await files.reopenFile(reference));
    // Another phone can have refreshed the list from a different file.
    return file && getFileName(file) === list.sourceRef
      ? dispatch(readFileSource(file, task))
      : null;
  };

export const shareTemplateFile =
  () =>
  async (dispatch, getState, { i18n, share }) =>
    share.shareFile(await buildTemplateFile(i18n.t));

/** Shares every issue of `issueGroups` as CSV, in the order of the source's rows. */
export const shareRowIssues =
  (source, issueGroups, task) =>
  async (dispatch, getState, { i18n, share }) => {
    const t = i18n.getFixedT(null, 'import');
    const issues = issueGroups
      .flatMap(group => group.issues)
      .sort((first, second) => first.rowNumber - second.rowNumber);

    const rows = [['row', 'value', 'reason', 'remedy'].map(name => t(`issues.columns.${name}`))];
    const appendIssue = issue =>
      rows.push([
        issue.rowNumber,
        issue.value,
        t(`reasons.${issue.reason}`, { replace: issue }),
        t(`remedies.${issue.reason}`, { replace: issue }),
      ]);
    await forEachInBatches(issues, appendIssue, task);

    const baseName = sanitizeFileName(removeExtension(source.fileName));
    return share.shareFile({
      fileName: `${t('issues.fileName', { baseName })}.csv`,
      mimeType: MIME_TYPE.CSV,
      content: serializeCsv(rows),
    });
  };
