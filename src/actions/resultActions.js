import { calculateResultTotals } from '../domain/resultTotals';
import { buildExportFileName, buildResultsCsv, buildResultsReport, MIME_TYPE } from '../exporter';

/**
 * Resolves to the rows of a finished session and their totals.
 *
 * @param {import('../tasks/batches').TaskOptions & { onDownloadStart?: () => void }} [task]
 */
export const loadSessionResults =
  (sessionId, task = {}) =>
  async (dispatch, getState, { database, syncEngine }) => {
    if (!(await database.readResults(sessionId, task))) task.onDownloadStart?.();
    const results = await syncEngine.loadResults(sessionId, task);
    return { results, totals: await calculateResultTotals(results, { signal: task.signal }) };
  };

/** Opens the share sheet with the session's CSV. `label` is its audit label as users read it. */
export const shareResultsCsv =
  ({ session, results, label }, task) =>
  async (dispatch, getState, { share }) =>
    share.shareFile({
      fileName: buildExportFileName(session, label, 'csv'),
      mimeType: MIME_TYPE.CSV,
      content: await buildResultsCsv(results, task),
    });

/** Opens the share sheet with the session's XLSX report, in the user's language. */
export const shareResultsReport =
  ({ session, results, label }, task) =>
  async (dispatch, getState, { i18n, share }) =>
    share.shareFile({
      fileName: buildExportFileName(session, label, 'xlsx'),
      mimeType: MIME_TYPE.XLSX,
      content: await buildResultsReport({ session, results, label, t: i18n.t }, task),
    });
