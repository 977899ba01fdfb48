import { buildEpc } from '../dev/testing/builders';
import { PADDED_EPCS, padNumber, SHORT_NUMBERS } from '../dev/testing/shortTags';
import { getSheet, getText, getToast, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  confirmUpdate,
  importSheet,
  openMapping,
  publishSheet,
  saveList,
  startCheck,
} from './support/lists';
import {
  expectCounts,
  exportCategories,
  finishCheck,
  reportTags,
  scanTags,
  startScanning,
} from './support/scanning';

const buildRows = values => [
  ['RFID', 'SKU'],
  ...values.map((value, index) => [value, `S${index}`]),
];

test("any file: the offer corrects a list of padded numbers, which another phone's Refresh keeps", async ({
  page,
  server,
  openPhone,
}) => {
  const sheet = await publishSheet(server, { rows: buildRows(SHORT_NUMBERS) });
  await importSheet(page, { link: sheet.link, name: 'Rings' });
  await startCheck(page);
  await startScanning(page);
  await reportTags(page, [...PADDED_EPCS.slice(1), buildEpc(9)]);

  await expect(getSheet(page)).toContainText('4 of the 5 unknown tags match once zeros are added');
  await pressButton(page, 'Match 4 tags');
  await expect(getToast(page)).toContainText('List corrected');
  await page.reload();
  await pressButton(page, 'Resume');
  await expectCounts(page, { matched: 4, missing: 1, unknown: 1 });
  await finishCheck(page);
  expect(await exportCategories(page)).toMatchObject({ [PADDED_EPCS[0]]: 'missing' });

  await sheet.update({ rows: buildRows([...SHORT_NUMBERS, '777']) });
  const otherPage = await openPhone();
  await pressButton(otherPage, /^Rings.* 5 items/);
  await pressButton(otherPage, 'Refresh');
  await confirmUpdate(otherPage);
  await startCheck(otherPage);
  await scanTags(otherPage, [...PADDED_EPCS, padNumber('777')]);
  await expectCounts(otherPage, { matched: 6, missing: 0, unknown: 0 });
});

test('any file: a list of text matches its tags, and an unknown tag shows its text', async ({
  page,
}) => {
  await openMapping(page, { rows: buildRows(['GR-5524', 'GR-5525']) });
  await pressButton(page, 'Use as text');
  await saveList(page);
  await startCheck(page);

  await scanTags(page, ['47522D353532340000000000', '4E4B2D393900000000000000']);

  await expectCounts(page, { matched: 1, missing: 1, unknown: 1 });
  await expect(getText(page, /NK-99/)).toBeVisible();
});
