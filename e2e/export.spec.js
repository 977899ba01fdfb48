import { buildEpc, buildItem, buildItems } from '../dev/testing/builders';
import { getHeading, getToast, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFilter, importList, startCheck } from './support/lists';
import { expectResultCounts, exportCsv, shareReport } from './support/results';
import { finishCheck, scanTags } from './support/scanning';

const finishUnreadCheck = async (page, items) => {
  await importList(page, { items });
  await startCheck(page);
  await finishCheck(page);
};

/** Ends on Results with 4 matched, 3 missing, 2 extra and 1 unknown. */
const finishSafeCheck = async page => {
  const items = buildItems(10, index => ({ location: index < 7 ? 'Safe' : 'Window' }));
  await importList(page, { items, name: 'Gold showroom' });
  await chooseFilter(page, { location: 'Safe' });
  await startCheck(page);
  await scanTags(page, [0, 1, 2, 3, 7, 8, 99].map(buildEpc));
  await finishCheck(page);
};

test('acceptance 9: Export CSV shares a file with the 9 columns and a row for each result', async ({
  page,
}) => {
  await finishSafeCheck(page);

  const { fileName, columns, rows } = await exportCsv(page);

  expect(fileName).toMatch(/^Gold showroom_Filtered location Safe_\d{8}-\d{4}\.csv$/);
  expect(columns.join()).toBe('category,epc,stockCode,name,group,location,qty,readCount,lastRssi');
  expect(rows).toHaveLength(10);
});

test("workflow: the report's totals equal the screen's", async ({ page }) => {
  await finishSafeCheck(page);

  const { sheets } = await shareReport(page);

  const totals = Object.fromEntries(sheets.Summary);
  await expect(getHeading(page, `${totals.Unexplained} missing, unexplained`)).toBeVisible();
  for (const category of ['Matched', 'Missing', 'Extra', 'Unknown']) {
    await expectResultCounts(page, { [category.toLowerCase()]: totals[category] });
    expect(sheets[category].slice(1)).toHaveLength(totals[category]);
  }
});

test('workflow: a 24-digit EPC is intact in the report', async ({ page }) => {
  const epc = '300833112233445566778899';
  await finishUnreadCheck(page, [buildItem({ epc })]);

  const { sheets } = await shareReport(page);

  const [headers, row] = sheets.Missing;
  expect(row[headers.indexOf('EPC')]).toBe(epc);
});

test('a failed share says what to do next', async ({ page }) => {
  await finishUnreadCheck(page, buildItems(1));
  await page.evaluate(() => {
    const error = Object.assign(new Error('Simulated share failure'), { code: 'share_failed' });
    window.standIns.share.shareFile = () => Promise.reject(error);
  });

  await pressButton(page, 'Export CSV');

  await expect(getToast(page)).toContainText('The file could not be shared');
});
