import { buildExportFileName } from './fileNames';
import { MIME_TYPE } from './mimeTypes';
import { buildResultsCsv } from './resultsCsv';
import { buildResultsReport } from './resultsReport';

/**
 * @typedef {object} ResultExport
 * @property {import('../domain/records').ScanSession} session
 * @property {import('../domain/records').SessionResult[]} results
 * @property {string} label The audit label as users read it.
 * @property {import('i18next').TFunction} t
 */

/** @param {ResultExport} source */
export const buildCsvFile = async (source, options) => ({
  fileName: buildExportFileName(source.session, source.label, 'csv'),
  mimeType: MIME_TYPE.CSV,
  content: await buildResultsCsv(source.results, options),
});

/** @param {ResultExport} source */
export const buildReportFile = async (source, options) => ({
  fileName: buildExportFileName(source.session, source.label, 'xlsx'),
  mimeType: MIME_TYPE.XLSX,
  content: await buildResultsReport(source, options),
});
