import { buildEpc, buildItem, buildResult } from '../../dev/testing/builders';
import { setUpFinishedSessions } from '../../dev/testing/finishedSessions';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { CATEGORY } from '../domain/classification';
import { loadOtherListNames, loadPreviousOutcomes } from './resultHints';

describe('loadPreviousOutcomes', () => {
  const found = buildResult({ location: 'Safe', lastReadAt: 1 });
  const missing = { ...found, category: CATEGORY.MISSING, lastReadAt: null };
  const otherFound = { ...found, epc: buildEpc(1) };

  const loadOutcome = async context => {
    const session = await context.finishSession([missing], { finishedAt: 100 });
    const outcomes = await loadPreviousOutcomes(context, { session, results: [missing] });
    return outcomes.get(missing.epc);
  };

  it.each([
    [{ kind: 'missing', time: 3 }, [found, missing]],
    [{ kind: 'read', time: 1 }, [missing, found]],
    [{ kind: 'manual', time: 1 }, [missing, { ...found, foundManually: true }]],
  ])('reports %j from the latest earlier check', async (expectedOutcome, [first, second]) => {
    const context = await setUpFinishedSessions();
    await context.finishSession([first, otherFound], { finishedAt: 2 });
    await context.finishSession([second, otherFound], { finishedAt: 3 });

    expect(await loadOutcome(context)).toEqual(expectedOutcome);
  });

  it('passes over a check whose filter did not cover the item', async () => {
    const context = await setUpFinishedSessions();
    await context.finishSession([missing, otherFound], { finishedAt: 1 });
    await context.finishSession([{ ...otherFound, location: 'Window' }], {
      finishedAt: 2,
      filter: { group: null, location: 'Window' },
    });

    expect(await loadOutcome(context)).toEqual({ kind: 'missing', time: 1 });
  });

  it('reports nothing for an item that the previous check did not list', async () => {
    const context = await setUpFinishedSessions();
    await context.finishSession([otherFound], { finishedAt: 1 });

    expect(await loadOutcome(context)).toBeUndefined();
  });

  it('does not substitute an older check for one that is unavailable offline', async () => {
    const context = await setUpFinishedSessions();
    await context.finishSession([missing, otherFound], { finishedAt: 1 });
    const previousCheck = await context.finishSession([found], { finishedAt: 2 });
    context.offlineSessionIds.add(previousCheck.id);

    expect(await loadOutcome(context)).toBeUndefined();
  });
});

describe('loadOtherListNames', () => {
  const loadNames = async (context, epcs) => {
    const results = epcs.map(epc => buildResult({ epc, category: CATEGORY.UNKNOWN }));
    const session = await context.finishSession(results);
    return [...(await loadOtherListNames(context, { session, results }))];
  };

  it('names the other list of only the tags that one holds', async () => {
    const context = await setUpFinishedSessions();
    await context.createList([buildItem({ epc: buildEpc(50) })], { name: 'Silver stock' });

    const names = await loadNames(context, [buildEpc(50), buildEpc(51)]);

    expect(names).toEqual([[buildEpc(50), 'Silver stock']]);
  });

  it("names a barcode list that has the tag's product", async () => {
    const context = await setUpFinishedSessions();
    await context.createList([buildProduct(1, 0)], BARCODE_LIST_FIELDS);
    const [epc] = listTags(1, 1);

    expect(await loadNames(context, [epc])).toEqual([[epc, 'Clothing']]);
  });

  it('prefers the most recently refreshed of two lists', async () => {
    const context = await setUpFinishedSessions();
    const items = [buildItem({ epc: buildEpc(50) })];
    await context.createList(items, { name: 'Last year', lastRefreshedAt: 1 });
    await context.createList(items, { name: 'This year', lastRefreshedAt: 2 });

    expect(await loadNames(context, [buildEpc(50)])).toEqual([[buildEpc(50), 'This year']]);
  });

  it('never names the list of the session itself', async () => {
    expect(await loadNames(await setUpFinishedSessions(), [buildEpc(0)])).toEqual([]);
  });
});
