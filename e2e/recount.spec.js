import { EPC_A, EPC_B, ITEMS } from '../dev/testing/auditItems';
import { buildItems } from '../dev/testing/builders';
import { getButton, getText, openTab, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, importSheet, publishSheet, refreshList, startCheck } from './support/lists';
import { exportCsv, getResultRows, noteResult, openLatestResults } from './support/results';
import { expectCounts, exportCategories, finishCheck, scanTags } from './support/scanning';

const DAY_MS = 24 * 60 * 60 * 1000;

const openList = page => pressButton(page, /^Showroom.* items/);
const getSessionRows = page => getButton(page, /Showroom.*Whole file/);

const runScanSession = async (page, epcs) => {
  await startCheck(page);
  await scanTags(page, epcs);
  await finishCheck(page);
};

test('workflow: two phones count overlapping halves offline, sync and Combine to exactly the union', async ({
  page,
  openPhone,
}) => {
  const items = buildItems(20);
  const epcs = items.map(({ epc }) => epc);
  await importList(page, { name: 'Showroom', items });
  const otherPage = await openPhone();
  await openList(otherPage);
  const countOffline = async (phone, readEpcs) => {
    await phone.context().setOffline(true);
    await runScanSession(phone, readEpcs);
  };
  await Promise.all([
    countOffline(page, epcs.slice(0, 11)),
    countOffline(otherPage, epcs.slice(8, 18)),
  ]);
  await Promise.all([page, otherPage].map(phone => phone.context().setOffline(false)));

  await returnHome(page);
  await openTab(page, 'Sessions');
  await pressButton(page, 'Combine');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await pressButton(page, 'Combine 2 sessions');
  await expect(page.getByRole('radio', { name: /^Different parts/ })).toBeChecked();
  await pressButton(page, 'Continue');
  await finishCheck(page);

  const expectedEntries = epcs.map((epc, index) => [epc, index < 18 ? 'matched' : 'missing']);
  expect(await exportCategories(page)).toEqual(Object.fromEntries(expectedEntries));
});

test('workflow: a later check from a phone with a wrong clock decides, on both phones', async ({
  page,
  openPhone,
}) => {
  const items = buildItems(10);
  const epcs = items.map(({ epc }) => epc);
  await importList(page, { name: 'Showroom', items });
  await runScanSession(page, epcs);
  const otherPage = await openPhone();
  await otherPage.clock.setSystemTime(Date.now() - 60 * DAY_MS);
  await openList(otherPage);
  await runScanSession(otherPage, epcs.slice(2));
  await noteResult(otherPage, 'RG-1000', 'Sold');

  await returnHome(page);
  await openTab(page, 'Sessions');
  await pressButton(page, 'Combine');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Combine 2 sessions');
  await pressButton(page, 'Continue');
  await finishCheck(page);

  await returnHome(otherPage);
  await getButton(otherPage, /Combined/).waitFor();
  await openLatestResults(otherPage);
  for (const phone of [page, otherPage]) {
    await expect(getResultRows(phone)).toHaveText([/RG-1001.*Read .*, missed/, /RG-1000.*Sold/]);
  }
});

test('workflow: items removed from the sheet in mid-count are gone after Refresh and Recount', async ({
  page,
  server,
}) => {
  const sheet = await publishSheet(server, { items: ITEMS });
  await importSheet(page, { link: sheet.link, name: 'Showroom' });
  await startCheck(page);
  await scanTags(page, [EPC_A, EPC_B]);
  await sheet.update({ items: [ITEMS[0]] });
  await finishCheck(page);

  await returnHome(page);
  await openList(page);
  await refreshList(page);
  await returnHome(page);
  await getSessionRows(page).click();
  await pressButton(page, /^Recount/);
  await expect(getText(page, '1 found item has left the list')).toBeVisible();
  await pressButton(page, 'Continue');
  await finishCheck(page);

  expect(await exportCategories(page)).toEqual({ [EPC_A]: 'matched' });
});

test("workflow: Recount leaves the first session's export unchanged", async ({ page }) => {
  await importList(page, { name: 'Showroom', items: ITEMS });
  await runScanSession(page, [EPC_A]);
  const firstExport = await exportCsv(page);

  await pressButton(page, /^Recount/);
  await scanTags(page, [{ epc: EPC_A, rssi: -35 }, EPC_B]);
  await finishCheck(page);
  await expectCounts(page, { matched: 2, missing: 1 });

  await returnHome(page);
  await getSessionRows(page).last().click();
  expect(await exportCsv(page)).toEqual(firstExport);
});
