import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createChooser } from '../../dev/testing/createChooser';
import { createAccountStorage } from './accountStorage';
import { DocumentStore } from './DocumentStore';
import { MAX_PAGE_BYTES } from './PageTable';

const COLLECTION = 'example';
const IDS = Array.from({ length: 30 }, (_, index) => `id-${index}`);

let storage;

const openStore = async () => {
  const store = new DocumentStore(createAccountStorage({ storage, accountId: 'account-1' }));
  await store.load(1);
  return store;
};

/** Stores a document of `length` characters for each `[id, length]`. Length 0 deletes it. */
const commitLengths = (store, lengths) =>
  store.runTransaction(transaction => {
    for (const [id, length] of lengths) {
      if (length > 0) transaction.put(COLLECTION, { id, text: 'x'.repeat(length) });
      else transaction.delete(COLLECTION, id);
    }
  });

beforeEach(() => {
  storage = createMemoryStorage();
});

it.each([1, 2, 3])('keeps every document while pages split and merge, seed %i', async seed => {
  const choose = createChooser(seed);
  const expectedLengths = new Map(IDS.map(id => [id, 0]));
  let store = await openStore();

  for (let stepIndex = 0; stepIndex < 150; stepIndex += 1) {
    const lengths = Array.from({ length: choose([1, 2, 8]) }, () => [
      choose(IDS),
      choose([0, 0, 10, 9000, 30000, 70000]),
    ]);
    await commitLengths(store, lengths);
    lengths.forEach(([id, length]) => expectedLengths.set(id, length));

    const reopenedStore = await openStore();
    const storedLengths = IDS.map(id => [id, reopenedStore.get(COLLECTION, id)?.text.length ?? 0]);
    expect(storedLengths).toEqual([...expectedLengths]);
    store = choose([store, store, store, reopenedStore]);
  }
});

it('splits a page whose documents grow', async () => {
  const store = await openStore();
  await commitLengths(
    store,
    IDS.map(id => [id, 10])
  );

  await commitLengths(
    store,
    IDS.map(id => [id, 9000])
  );

  const valueLengths = Object.values(storage.getEntries()).map(text => text.length);
  expect(Math.max(...valueLengths)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

it('removes the pages of deleted documents', async () => {
  const store = await openStore();
  await commitLengths(
    store,
    IDS.map(id => [id, 9000])
  );

  await commitLengths(
    store,
    IDS.map(id => [id, 0])
  );

  expect(await storage.getAllKeys()).toEqual([
    'account/account-1/formatVersion',
    'account/account-1/unsyncedWork',
  ]);
});
