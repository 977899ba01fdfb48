import { compareText, sortInBatches } from './sorting';

const buildEntries = entryCount =>
  Array.from({ length: entryCount }, (_, index) => ({ key: (index * 7919) % 101, index }));

const compareKeys = (first, second) => first.key - second.key;

describe('sortInBatches', () => {
  it.each([0, 1, 2048, 2049, 10000])(
    'equals the stable built-in sort at %i elements',
    async size => {
      const entries = buildEntries(size);

      expect(await sortInBatches(entries, compareKeys)).toEqual([...entries].sort(compareKeys));
    }
  );

  it('leaves its input unchanged', async () => {
    const entries = buildEntries(10);

    await sortInBatches(entries, compareKeys);

    expect(entries).toEqual(buildEntries(10));
  });

  it('rejects when its signal is aborted', async () => {
    const sorting = sortInBatches(buildEntries(10), compareKeys, { signal: AbortSignal.abort() });

    await expect(sorting).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('compareText', () => {
  it('orders by code unit', () => {
    expect(['b', 'က', 'B', 'a'].sort(compareText)).toEqual(['B', 'a', 'b', 'က']);
  });
});
