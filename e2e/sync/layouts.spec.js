import { buildStockList } from '../../dev/testing/builders';
import { buildNote } from '../../dev/testing/databaseFixture';
import {
  buildShortItems,
  PADDED_EPCS,
  padNumber,
  SHORT_NUMBERS,
} from '../../dev/testing/shortTags';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { expect, test } from './fixtures';
import { syncUntilSettled } from './syncUntilSettled';

const LEFT_LAYOUT = {
  hasPcWord: false,
  isAscii: false,
  prefix: '',
  padSide: 'left',
  padding: '0',
  length: 24,
  maxDigitCount: 23,
};

let phones;
let list;

const correctList = async ({ services: { scanner } }) => {
  const sessionId = await scanner.createSession({ listId: list.id, filter: WHOLE_FILE_FILTER });
  await scanner.correctLayout(sessionId, LEFT_LAYOUT);
};

const saveNote = ({ database }) =>
  database.saveTagNotes(list.id, [[SHORT_NUMBERS[0], buildNote()]], Date.now());

const readFromPhones = () =>
  Promise.all(
    phones.map(async ({ database, state }) => {
      const { snapshotId, importOptions } = state.stockLists[list.id];
      return {
        epcs: (await database.readItems(snapshotId)).map(({ epc }) => epc),
        notedEpcs: [...(await database.readTagNotes(list.id)).keys()],
        tagLayout: importOptions.tagLayout,
      };
    })
  );

test.beforeEach(async ({ launchPhone }) => {
  phones = [await launchPhone(), await launchPhone()];
  const fields = buildStockList({ lastRefreshedAt: 1 });
  list = await phones[0].database.createStockList(fields, buildShortItems());
  await syncUntilSettled(phones);
});

[
  [0, 1],
  [1, 0],
].forEach(syncOrder => {
  const syncInOrder = async () => {
    for (const index of syncOrder) {
      phones[index].setOnline(true);
      await phones[index].completeSync();
    }
    await syncUntilSettled(phones);
  };

  test(`a refresh that did not know of a correction takes its layout, in order ${syncOrder}`, async () => {
    const numbers = [...SHORT_NUMBERS, '20000001'];
    await saveNote(phones[0]);
    await syncUntilSettled(phones);
    phones.forEach(phone => phone.setOnline(false));
    await correctList(phones[0]);
    const fields = { lastRefreshedAt: Date.now() };
    await phones[1].database.replaceStockListItems(list.id, fields, buildShortItems(numbers));

    await syncInOrder();

    const expected = {
      epcs: numbers.map(padNumber),
      notedEpcs: [PADDED_EPCS[0]],
      tagLayout: LEFT_LAYOUT,
    };
    expect(await readFromPhones()).toEqual([expected, expected]);
  });

  test(`a note that did not know of a correction follows its item, in order ${syncOrder}`, async () => {
    phones.forEach(phone => phone.setOnline(false));
    await correctList(phones[0]);
    await saveNote(phones[1]);

    await syncInOrder();

    const expected = { epcs: PADDED_EPCS, notedEpcs: [PADDED_EPCS[0]] };
    expect(await readFromPhones()).toMatchObject([expected, expected]);
  });
});

test('a note follows its item through a Remap to numbers', async () => {
  const importOptions = { ...list.importOptions, tagEncoding: 'number' };
  const items = buildShortItems().map(item => ({
    ...item,
    epc: padNumber(item.epc),
    sourceTag: item.epc,
  }));
  await saveNote(phones[0]);

  await phones[0].database.replaceStockListItems(list.id, { importOptions }, items);
  await syncUntilSettled(phones);

  const expected = { notedEpcs: [PADDED_EPCS[0]] };
  expect(await readFromPhones()).toMatchObject([expected, expected]);
});
