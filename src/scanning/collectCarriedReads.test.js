import fc from 'fast-check';

import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORIES, CATEGORY } from '../domain/classification';
import { collectCarriedReads } from './collectCarriedReads';

const UNLISTED_EPC = buildEpc(3);

const collectReads = async resultSets => {
  const tagReads = await collectCarriedReads({
    sessionIds: [...resultSets.keys()],
    loadResults: async index => resultSets[index],
    isListed: epc => epc !== UNLISTED_EPC,
    now: TEST_TIME,
  });
  return tagReads.sort((first, second) => first.epc.localeCompare(second.epc));
};

it.each([
  ['a matched tag', { category: CATEGORY.MATCHED }],
  ['an extra tag', { category: CATEGORY.EXTRA }],
  ['a tag that is still unknown', { category: CATEGORY.UNKNOWN, epc: UNLISTED_EPC }],
  ['a manual find', { foundManually: true, readCount: 0, lastRssi: null }],
])('carries %s', async (_, fields) => {
  expect(await collectReads([[buildResult(fields)]])).toHaveLength(1);
});

it.each([
  ['a missing item', { category: CATEGORY.MISSING }],
  ['a tag that has left the list', { category: CATEGORY.MATCHED, epc: UNLISTED_EPC }],
  ['a read older than 24 hours', { lastReadAt: TEST_TIME - 24 * 60 * 60 * 1000 - 1 }],
])('drops %s', async (_, fields) => {
  expect(await collectReads([[buildResult(fields)]])).toEqual([]);
});

it('keeps the latest read of a tag that two sessions found', async () => {
  const latestRead = { lastReadAt: TEST_TIME, lastRssi: -70, readCount: 2 };
  const earlierRead = { lastReadAt: TEST_TIME - 1000, lastRssi: -40, readCount: 9 };

  const tagReads = await collectReads([[buildResult(latestRead)], [buildResult(earlierRead)]]);

  expect(tagReads).toMatchObject([latestRead]);
});

it('gives the same union for any order and repeats of the sessions', async () => {
  const result = fc.record({
    epc: fc.nat(3).map(buildEpc),
    category: fc.constantFrom(...CATEGORIES),
    lastReadAt: fc.constantFrom(TEST_TIME, TEST_TIME - 1),
    lastRssi: fc.constantFrom(null, -50, -60),
    readCount: fc.nat(1),
    foundManually: fc.boolean(),
  });
  const results = fc.uniqueArray(result, { selector: ({ epc }) => epc, maxLength: 4 });

  const property = fc.asyncProperty(results, results, results, async (first, second, third) => {
    const union = await collectReads([first, second, third]);
    expect(await collectReads([third, second, first, second])).toEqual(union);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
