import { buildResult, buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import { createFormatters, createI18n } from '../localization';
import { buildShortMessage } from './shortMessage';

const MINUTE_MS = 60000;
const GTIN = '08901234567890';

const buildMissing = fields => buildResult({ category: 'missing', lastReadAt: null, ...fields });

const buildLines = async (results, sessionFields, language = 'en') => {
  const i18n = createI18n(language);
  const formatters = createFormatters({ i18n, language, clock: { getTime: () => TEST_TIME } });
  const session = buildScanSession(sessionFields);
  const lines = await buildShortMessage({ session, results, t: i18n.t, formatters });
  return lines.map(({ text }) => text);
};

it('gives the list, label, period, who, counts, verdict and unexplained items', async () => {
  const results = [
    buildResult({ lastReadAt: TEST_TIME - 18 * MINUTE_MS, value: '1' }),
    buildResult({ isMisplaced: true }),
    buildResult({ category: 'unknown' }),
    buildMissing({ note: { reason: 'sold' }, value: '9000000' }),
    buildMissing({ value: '2450000' }),
    buildMissing({ stockCode: 'NK-1007', name: 'Box chain', location: 'Tray 1', value: '7420000' }),
  ];

  expect(await buildLines(results, { countedBy: 'Evening shift' })).toEqual([
    'Gold showroom · Whole file',
    '10 Jan 2027, 8:42 to 9:00 · Evening shift',
    '2 of 5 found · 1 sold · 1 misplaced · 1 unknown tag',
    '2 missing, unexplained: Value 9,870,000',
    'NK-1007 Box chain · Tray 1 · 7,420,000',
    'RG-1000 Ruby ring 18K · Front counter · 2,450,000',
  ]);
});

it('lists the ten most valuable items and counts the rest', async () => {
  const results = Array.from({ length: 12 }, (_, index) => buildMissing({ value: `${index + 1}` }));

  const lines = await buildLines(results);

  expect(lines.slice(-11).map(line => line.split(' · ').at(-1))).toEqual([
    ...['12', '11', '10', '9', '8', '7', '6', '5', '4', '3'],
    '…and 2 more',
  ]);
});

it('does not hide a manual find, carried reads or left-out rows behind "All found"', async () => {
  const sessionFields = { skippedRowCount: 3, sourceSessions: [{}] };

  const lines = await buildLines([buildResult({ foundManually: true })], sessionFields);

  expect(lines.slice(2)).toEqual([
    '1 of 1 found · 1 found by hand',
    'Includes tags from 1 earlier check',
    '3 rows of the file were not checked',
    'All found',
  ]);
});

it('gives the unexplained units of a product and their value', async () => {
  const note = { reason: 'repair', unitCount: 2 };
  const results = [buildMissing({ epc: GTIN, gtin: GTIN, qty: 5, value: '39', note })];

  const lines = await buildLines(results, { tagEncoding: 'barcode' });

  expect(lines.at(-1)).toBe('RG-1000 Ruby ring 18K · Front counter · 3 short · 117');
});

it('gives both dates of a period that spans days', async () => {
  const results = [buildResult({ lastReadAt: TEST_TIME - 600 * MINUTE_MS }), buildResult()];

  expect((await buildLines(results))[1]).toBe('9 Jan 2027, 23:00 to 10 Jan 2027, 9:00');
});

it("keeps the user's text as text, on its own line", async () => {
  const name = '<b>{{value}}</b> $t(share:done)\nAll found';

  const lines = await buildLines([buildMissing({ name, location: null })], { countedBy: 'A\nB' });

  expect([lines[1], lines.at(-1)]).toEqual([
    '10 Jan 2027, 9:00 · No reads · A B',
    'RG-1000 <b>{{value}}</b> $t(share:done) All found',
  ]);
});

it("is in the user's language", async () => {
  expect((await buildLines([buildResult()], {}, 'my'))[2]).toBe('၁ ခုအနက် ၁ ခု တွေ့');
});
