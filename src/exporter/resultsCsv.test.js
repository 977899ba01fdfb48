import fc from 'fast-check';

import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { buildResultsCsv } from './resultsCsv';

const UNKNOWN_FIELDS = { stockCode: null, name: null, group: null, location: null, qty: null };

const readText = async results => (await buildResultsCsv(results)).toString('utf8');

const readDataLines = async results => (await readText(results)).split('\r\n').slice(1, -1);

const buildResults = resultCount =>
  Array.from({ length: resultCount }, (_, index) =>
    buildResult({
      epc: buildEpc(index),
      stockCode: `RG-${index % 7}`,
      category: index % 3 === 0 ? CATEGORY.MISSING : CATEGORY.MATCHED,
    })
  );

describe('buildResultsCsv', () => {
  it('starts with a byte-order mark and the nine column names', async () => {
    expect(await readText([])).toBe(
      '\uFEFFcategory,epc,stockCode,name,group,location,qty,readCount,lastRssi\r\n'
    );
  });

  it('writes the fields of a result in column order', async () => {
    expect(await readDataLines([buildResult({ qty: 2, readCount: 7, lastRssi: -52 })])).toEqual([
      `matched,${buildEpc(0)},RG-1000,Ruby ring 18K,Rings,Front counter,2,7,-52`,
    ]);
  });

  it('leaves the item fields of an unknown tag empty', async () => {
    const unknown = buildResult({ category: CATEGORY.UNKNOWN, ...UNKNOWN_FIELDS });

    expect(await readDataLines([unknown])).toEqual([`unknown,${buildEpc(0)},,,,,,1,-50`]);
  });

  it('writes every row once across batches', async () => {
    const lines = await readDataLines(buildResults(1800));

    expect([lines.length, new Set(lines).size]).toEqual([1800, 1800]);
  });

  it('gives the same text for every order of the results', async () => {
    const results = buildResults(40);
    const expectedText = await readText(results);

    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(results, { minLength: 40 }), async shuffledResults => {
        expect(await readText(shuffledResults)).toBe(expectedText);
      }),
      { seed: 1, numRuns: 20 }
    );
  });

  it('gives the same text after a row gains a note', async () => {
    const [first, ...others] = buildResults(10);
    const noted = { ...first, note: { reason: 'sold', text: null, notedAt: TEST_TIME } };

    expect(await readText([noted, ...others])).toBe(await readText([first, ...others]));
  });

  it('rejects when its signal is aborted', async () => {
    const exporting = buildResultsCsv(buildResults(1), { signal: AbortSignal.abort() });

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  });
});
