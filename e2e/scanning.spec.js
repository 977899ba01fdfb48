import { EPC_A, EPC_B, EPC_C, ITEMS, UNLISTED_EPC } from '../dev/testing/auditItems';
import { getButton, getHeading, getSheet, getText, pressButton, returnHome } from './support/app';
import { submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseFilter, importList, startCheck } from './support/lists';
import {
  pressTrigger,
  releaseTrigger,
  setTagsInRange,
  setTargetRssi,
  switchReaderOff,
} from './support/reader';
import {
  expectCounts,
  expectReading,
  exportCategories,
  finishCheck,
  getCounter,
  prepareReader,
  reportTags,
  scanTags,
  startScanning,
} from './support/scanning';

test.beforeEach(({ page }) => importList(page, { name: 'Showroom', items: ITEMS }));

test('acceptance 5: a filtered audit gives one tag in each category', async ({ page }) => {
  const expectedCounts = { matched: 1, missing: 1, extra: 1, unknown: 1 };
  await chooseFilter(page, { location: 'L1' });
  await startCheck(page);

  await scanTags(page, [EPC_A, EPC_C, UNLISTED_EPC]);

  await expect(getText(page, /^Filtered: location L1$/)).toBeVisible();
  await expectCounts(page, expectedCounts);
  await finishCheck(page);
  expect(await exportCategories(page)).toEqual({
    [EPC_A]: 'matched',
    [EPC_B]: 'missing',
    [EPC_C]: 'extra',
    [UNLISTED_EPC]: 'unknown',
  });
});

test('acceptance 6: a whole-file audit has no extra tags', async ({ page }) => {
  await startCheck(page);

  await scanTags(page, [EPC_A, EPC_C, UNLISTED_EPC]);

  await expect(getText(page, /^Whole file$/)).toBeVisible();
  await finishCheck(page);
  await expectCounts(page, { matched: 2, missing: 1, extra: 0, unknown: 1 });
  expect(await exportCategories(page)).toMatchObject({ [EPC_C]: 'matched' });
});

test('acceptance 8: switching the reader off pauses, keeps the reads and offers Reconnect', async ({
  page,
}) => {
  await startCheck(page);
  await startScanning(page);
  await reportTags(page, [EPC_A, EPC_B]);

  await switchReaderOff(page);

  await expect(getButton(getSheet(page), /^Reconnect/)).toBeVisible();
  await pressButton(getSheet(page), 'Close');
  await expect(getText(page, /^Paused$/)).toBeVisible();
  await expectCounts(page, { matched: 2, missing: 1 });
});

test('a long audit label is not cut on the Scan screen', async ({ page }) => {
  const filter = {
    group: 'Engagement rings and wedding bands',
    location: 'Second-floor showroom, wall cabinet 14',
  };
  await returnHome(page);
  await importList(page, { name: 'Annex', items: [{ ...ITEMS[0], ...filter }, ITEMS[1]] });
  await chooseFilter(page, filter);

  await startCheck(page);

  const label = getText(page, `Filtered: group ${filter.group} / location ${filter.location}`);
  expect(await label.evaluate(node => node.scrollHeight - node.clientHeight)).toBeLessThan(5);
});

test('a reload in mid-scan offers Resume, with the counts intact', async ({ page }) => {
  await startCheck(page);
  await startScanning(page);
  await reportTags(page, [EPC_A, EPC_C, UNLISTED_EPC]);
  // A kill may lose the reads of the last second, and no others.
  await page.waitForTimeout(1000);

  await page.reload();
  await pressButton(page, 'Resume');

  await expect(getText(page, /^Paused$/)).toBeVisible();
  await expectCounts(page, { matched: 2, missing: 1, extra: 0, unknown: 1 });
});

test('a 401 during a scan keeps the reads for the next sign-in', async ({
  page,
  account,
  server,
}) => {
  await startCheck(page);
  await startScanning(page);
  await page.context().setOffline(true);
  await server.devApi.put('/faults', [{ status: 401 }]);
  await reportTags(page, [EPC_A, EPC_B]);

  await page.context().setOffline(false);
  await getButton(page, 'Sign in').waitFor();

  await expectReading(page, false);
  await server.devApi.put('/faults', []);
  await submitSignIn(page, account);
  await pressButton(page, 'Resume');
  await expectCounts(page, { matched: 2, missing: 1 });
});

test('the trigger starts and pauses the scan', async ({ page }) => {
  await startCheck(page);
  await prepareReader(page);
  await setTagsInRange(page, [EPC_A]);

  await pressTrigger(page);
  await expectCounts(page, { matched: 1 });
  await expect(getText(page, /^Scanning · [1-9]/)).toBeVisible();
  await releaseTrigger(page);

  await expect(getText(page, /^Paused$/)).toBeVisible();
});

test('the live Missing list shrinks during the scan, and its Find item completes the count', async ({
  page,
}) => {
  await startCheck(page);
  await startScanning(page);
  await getCounter(page, 'missing').click();
  await expect(getButton(page, 'Find item')).toHaveCount(3);

  await reportTags(page, [EPC_A, EPC_C]);
  await expect(getButton(page, 'Find item')).toHaveCount(1);
  await setTargetRssi(page, -40);
  await pressButton(page, 'Find item');
  await getText(page, '−40 dBm').waitFor();
  await pressButton(page, 'Mark as found');
  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Nothing is missing')).toBeVisible();
});

test('workflow: Finish warns about a location that was skipped', async ({ page }) => {
  await startCheck(page);
  await scanTags(page, [EPC_A]);

  await pressButton(page, 'Finish');

  await expect(getHeading(page, '1 location has no reads')).toBeVisible();
  await expect(getText(getSheet(page), /^L\d$/)).toHaveText(['L2']);
});
