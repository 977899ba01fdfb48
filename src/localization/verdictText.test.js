import { buildResult, buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY, countCategories } from '../domain/classification';
import { summarizeResults } from '../queries/resultSummary';
import { createI18n } from './i18n';
import { createVerdictFormatters } from './verdictText';

const GTIN = '08901234567890';
const SOLD_NOTE = { reason: 'sold', text: null, notedAt: TEST_TIME };

const { formatVerdict } = createVerdictFormatters(createI18n('en'), 'en');

const buildMissing = fields => buildResult({ category: CATEGORY.MISSING, ...fields });

const formatResults = async (results, fields) => {
  const summary = await summarizeResults(results);
  return formatVerdict(buildScanSession({ counts: countCategories(results), summary, ...fields }));
};

const listFindingTexts = ({ findings }) => findings.map(({ text }) => text);

test('leads with the unexplained items and their amounts', async () => {
  const results = [
    buildMissing({ value: '7420000', weight: '18.4' }),
    buildMissing({ weight: '6.2' }),
    buildMissing({ value: '1', weight: '1', note: SOLD_NOTE }),
  ];

  expect(await formatResults(results, { amountUnits: { weight: 'g' } })).toMatchObject({
    headline: '2 missing, unexplained',
    amounts: '7,420,000 · 24.60\u00A0g',
    absentAmounts: '1 has no value',
  });
});

test.each([
  [{}, 'Value 540'],
  [{ value: 'Ks' }, '540\u00A0Ks'],
])('labels a value only if it has no unit: %j', async (amountUnits, expectedText) => {
  const verdict = await formatResults([buildMissing({ value: '540' })], { amountUnits });

  expect(verdict.labeledAmounts).toBe(expectedText);
});

test('lists the explained, the misplaced and the manual finds in that order', async () => {
  const verdict = await formatResults([
    buildResult({ foundManually: true }),
    buildResult({ isMisplaced: true }),
    buildMissing({ note: SOLD_NOTE }),
  ]);

  expect(verdict.headline).toBe('1 missing, all explained');
  expect(listFindingTexts(verdict)).toEqual(['1 sold', '1 misplaced', '1 found by hand']);
});

test('shows a manual find beside "All found"', async () => {
  const verdict = await formatResults([buildResult({ foundManually: true })]);

  expect([verdict.headline, ...listFindingTexts(verdict)]).toEqual([
    'All found',
    '1 found by hand',
  ]);
});

test('does not say "All found" of a session without a summary', () => {
  expect(formatVerdict(buildScanSession()).headline).toBe('None missing');
});

test('puts the surplus of a barcode list in the headline', async () => {
  const results = [
    buildMissing({ epc: GTIN, gtin: GTIN, qty: 41 }),
    buildResult({ gtin: GTIN, category: CATEGORY.EXTRA }),
  ];

  expect(await formatResults(results, { tagEncoding: 'barcode' })).toMatchObject({
    headline: '41 short, 1 over',
    findings: [],
  });
});
