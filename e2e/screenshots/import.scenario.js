import {
  generateRowsWithIssues,
  getSheetLink,
  SAMPLES,
  serializeWorkbook,
} from '../../dev/samples';
import { chooseOption, getHeading, getText, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { chooseFile, loadLink, openMapping, saveList } from '../support/lists';
import { captureScreen, captureWithText } from './captureScreen';

test('Import sources', async ({ page }) => {
  await pressButton(page, 'Import');
  await captureScreen(page, 'import-file');

  await chooseFile(page, { fileName: 'stock.xlsx', bytes: '%PDF-1.7' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-file-error');

  await openTab(page, 'Link');
  await captureScreen(page, 'import-link');

  await loadLink(page, getSheetLink('private'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-link-private');

  await loadLink(page, `${getSheetLink('deleted-tab')}#gid=7`);
  await captureWithText(page, 'no longer exists', 'import-link-tab-missing');

  await loadLink(page, getSheetLink('no-download'));
  await captureWithText(page, 'Downloads are switched off', 'import-link-no-download');

  await loadLink(page, getSheetLink('slow'));
  await captureScreen(page, 'import-loading');
  await pressButton(page, 'Cancel');

  await page.context().setOffline(true);
  await pressButton(page, 'Load sheet');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-link-offline');
});

test('Import preview and mapping', async ({ page }) => {
  const bytes = serializeWorkbook({
    Stock: SAMPLES.goldShowroom.getRows(),
    Watches: SAMPLES.watches.getRows(),
  });
  await pressButton(page, 'Import');
  await chooseFile(page, { fileName: 'Gold stock.xlsx', bytes });
  await getHeading(page, 'Preview').waitFor();
  await captureScreen(page, 'import-preview');

  await pressButton(page, 'Continue');
  await getText(page, '3,214 items ready').waitFor();
  await captureScreen(page, 'mapping-ready');

  await pressButton(page, 'Name: Description');
  await captureScreen(page, 'mapping-columns');

  await chooseOption(page, 'Not used');
  await pressButton(page, 'Back');
  await captureScreen(page, 'mapping-discard');
  await pressButton(page, 'Keep editing');

  await page.evaluate(() => window.standIns.storage.setFaults({ write: true }));
  await pressButton(page, /^Save /);
  await captureWithText(page, 'The list was not saved', 'mapping-save-error');
});

test('Import of 100,000 items', async ({ page }) => {
  await page.context().setOffline(true);
  await pressButton(page, 'Import');
  await chooseFile(page, {
    fileName: 'Mandalay warehouse and second floor reserve stock, year-end count.csv',
    rows: SAMPLES.warehouse.getRows(),
  });
  await captureWithText(page, '100,000 rows', 'import-preview-large');

  await pressButton(page, 'Continue');
  await captureWithText(page, '100,000 items ready', 'mapping-large');

  await saveList(page);
  await captureScreen(page, 'list-large');

  await pressButton(page, 'Back');
  await captureScreen(page, 'home-large');
});

test('Import with problem rows', async ({ page }) => {
  await openMapping(page, { fileName: 'Gold stock.csv', rows: generateRowsWithIssues() });
  await getText(page, 'Leading zeros were probably lost').waitFor();
  await page.getByRole('textbox', { name: 'List name' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'mapping-issues');

  await pressButton(page, /invalid rows/);
  await captureScreen(page, 'problem-rows-invalid');

  await openTab(page, '2 warnings');
  await captureScreen(page, 'problem-rows-warnings');
});

test('Import with an ambiguous number', async ({ page }) => {
  const [item] = SAMPLES.watches.getItems();
  await openMapping(page, { items: [{ ...item, qty: '1.200' }] });
  await openTab(page, '1200');
  await captureWithText(page, '1 item ready', 'mapping-decimal-mark');
});

test('Import of a workbook with a sheet that is too large', async ({ page }) => {
  const bytes = serializeWorkbook({
    Stock: SAMPLES.watches.getRows(),
    'Daily sales': [Array(600).fill(1)],
  });
  await pressButton(page, 'Import');
  await chooseFile(page, { fileName: 'Watches.xlsx', bytes });
  await pressButton(page, 'Sheet: Stock');
  await chooseOption(page, /Daily sales/);
  await captureWithText(page, 'This sheet is too large', 'import-preview-too-large');
});

test('Import without usable rows', async ({ page }) => {
  await pressButton(page, 'Import');
  await chooseFile(page, { rows: [['EPC', 'SKU']] });
  await getHeading(page, 'Preview').waitFor();
  await captureScreen(page, 'import-preview-empty');

  await pressButton(page, 'Change');
  await chooseFile(page, {
    rows: [
      ['Number', 'SKU'],
      ['none', 'RG-1'],
    ],
  });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'mapping-unmapped');

  await pressButton(page, 'EPC: Choose');
  await chooseOption(page, 'Number');
  await getText(page, 'No valid rows').waitFor();
  await captureScreen(page, 'mapping-no-valid-rows');
});
