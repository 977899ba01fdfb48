import { formatAuditLabel } from '../localization';
import { buildExportFileName } from './fileNames';
import { MIME_TYPE } from './mimeTypes';
import { buildResultsCsv } from './resultsCsv';
import { buildResultsReport } from './resultsReport';

/**
 * @typedef {object} ResultExport
 * @property {import('../domain/records').ScanSession} session
 * @property {import('../domain/records').SessionResult[]} results
 * @property {object[]} [removedRows] Of a recount: what `loadRemovedRows` resolves to.
 * @property {import('i18next').TFunction} t
 * @property {ReturnType<import('../localization').createFormatters>} formatters
 */

const buildFileName = ({ session, t }, extension) =>
  buildExportFileName(session, formatAuditLabel(session.filter, t), extension);

/** @param {ResultExport} source */
export const buildCsvFile = async (source, options) => ({
  fileName: buildFileName(source, 'csv'),
  mimeType: MIME_TYPE.CSV,
  content: await buildResultsCsv(source.results, options),
});

/** @param {ResultExport} source */
export const buildReportFile = async (source, options) => ({
  fileName: buildFileName(source, 'xlsx'),
  mimeType: MIME_TYPE.XLSX,
  content: await buildResultsReport(source, options),
});
