import { read, utils } from 'xlsx';

import { CATEGORY } from '../../src/domain/classification';
import { buildResultsReport } from '../../src/exporter/resultsReport';
import { createFormatters, createI18n } from '../../src/localization';
import { buildResult, buildScanSession, TEST_TIME } from './builders';

export const buildMissing = overrides => buildResult({ category: CATEGORY.MISSING, ...overrides });

/** Returns what the exporter takes for `session`, in `language`. */
export const buildResultExport = (session, results, language = 'en') => {
  const i18n = createI18n(language);
  const formatters = createFormatters({ i18n, language, clock: { getTime: () => TEST_TIME } });
  return { session, results, t: i18n.t, formatters };
};

/** @param {{ language?: string, sessionFields?: object, removedRows?: object[], taskOptions?: object }} [options] */
export const writeReportBytes = (
  results,
  { language, sessionFields, removedRows, taskOptions } = {}
) =>
  buildResultsReport(
    { ...buildResultExport(buildScanSession(sessionFields), results, language), removedRows },
    taskOptions
  );

export const writeReport = async (results, options) =>
  read(await writeReportBytes(results, options), { cellStyles: true });

/** Resolves to the rows of a sheet, as objects by column title. */
export const readRecords = async (results, sheetName, options) =>
  utils.sheet_to_json((await writeReport(results, options)).Sheets[sheetName]);

/** Resolves to the rows of a sheet, as arrays. */
export const readRows = async (results, sheetName, options) =>
  utils.sheet_to_json((await writeReport(results, options)).Sheets[sheetName], { header: 1 });
