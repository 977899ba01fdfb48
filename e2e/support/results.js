import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { read, utils } from 'xlsx';

import { getButton, getSheet, pressButton } from './app';

const getResultsTab = (page, category) =>
  page.getByRole('tab', { name: new RegExp(`^${category}: `, 'i') });

/** Presses a button that shares a file. Resolves to `{ fileName, bytes }`. */
export const shareFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

/** Returns the finished sessions on Home or in Sessions. */
export const listSessionRows = page => page.getByTestId('session-row').filter({ visible: true });

/** Opens the most recent session from Home, and waits for its rows to load. */
export const openLatestResults = async page => {
  await listSessionRows(page).first().click();
  await getButton(page, 'Export CSV').waitFor();
};

/** `category` is `'matched'`, `'missing'`, `'extra'` or `'unknown'`. */
export const openResultsTab = (page, category) => getResultsTab(page, category).click();

/** Checks the tabs of the categories that `counts` names, such as `{ matched: 2, missing: 1 }`. */
export const expectResultCounts = async (page, counts) => {
  for (const [category, count] of Object.entries(counts)) {
    const expectedName = new RegExp(`: ${count.toLocaleString('en')}$`);
    await expect(getResultsTab(page, category)).toHaveAccessibleName(expectedName);
  }
};

/** Returns the tag rows of the open tab, or only those that contain `text`. */
export const getResultRows = (page, text) =>
  page.getByTestId('result-row').filter({ visible: true, hasText: text });

/** Returns the rows of By product, or only those that contain `text`. */
export const getProductRows = (page, text) =>
  page.getByTestId('product-row').filter({ visible: true, hasText: text });

/** Gives the row that contains `text` the note `reasonLabel`, such as "At repair". */
export const noteResult = async (page, text, reasonLabel) => {
  await pressButton(getResultRows(page, text), /^(Add a|Edit) note$/);
  await pressButton(getSheet(page), reasonLabel);
  await expect(getResultRows(page, text)).toContainText(reasonLabel);
};

/** Presses Export CSV. `rows` are objects by column name. */
export const exportCsv = async page => {
  const file = await shareFile(page, 'Export CSV');
  const { data, meta } = Papa.parse(file.bytes.toString(), { header: true, skipEmptyLines: true });
  return { ...file, columns: meta.fields, rows: data };
};

/** Shares the Full report. `sheets` holds each sheet's rows of cell values, by sheet name. */
export const shareReport = async page => {
  await pressButton(page, 'Share');
  const file = await shareFile(page, 'Full report');
  const entries = Object.entries(read(file.bytes).Sheets).map(([name, sheet]) => [
    name,
    utils.sheet_to_json(sheet, { header: 1 }),
  ]);
  return { ...file, sheets: Object.fromEntries(entries) };
};
