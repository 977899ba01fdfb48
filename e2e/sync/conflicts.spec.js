import { buildEpc, buildItems, buildReminder, buildStockList } from '../../dev/testing/builders';
import { buildNote } from '../../dev/testing/databaseFixture';
import { saveReminder } from '../../src/actions/reminderActions';
import { NOTE_REASON } from '../../src/domain/records';
import { waitForTimeout } from '../../src/tasks';
import { expect, test } from './fixtures';
import { readServerData } from './readAccountData';
import { syncUntilSettled } from './syncUntilSettled';

let phones;
let list;
let reminder;

test.beforeEach(async ({ launchPhone }) => {
  phones = [await launchPhone(), await launchPhone()];
  const [{ database }] = phones;
  list = await database.createStockList(buildStockList({ lastRefreshedAt: 1 }), buildItems(100));
  reminder = await database.saveReminder(buildReminder({ listId: list.id, scheduledAt: 1 }));
  await syncUntilSettled(phones);
});

const SYNC_ORDERS = [
  [0, 1],
  [1, 0],
];

SYNC_ORDERS.forEach(syncOrder => {
  /** Each phone makes its edit offline, the first phone first. They then sync in `syncOrder`. */
  const editOffline = async (...edits) => {
    phones.forEach(phone => phone.setOnline(false));
    for (const [index, makeEdit] of edits.entries()) {
      await makeEdit(phones[index]);
      await waitForTimeout(5);
    }
    await syncUntilSettled(syncOrder.map(index => phones[index]));
  };
  const selectFromPhones = select => phones.map(({ state }) => select(state));

  test.describe(`in sync order ${syncOrder}`, () => {
    test('a later refresh without changes keeps the newer items', async () => {
      await editOffline(
        ({ database }) =>
          database.replaceStockListItems(list.id, { lastRefreshedAt: Date.now() }, buildItems(160)),
        ({ database }) =>
          database.confirmStockListItems(list.id, list.snapshotId, { lastRefreshedAt: Date.now() })
      );

      expect(selectFromPhones(state => state.stockLists[list.id].rowCount)).toEqual([160, 160]);
    });

    test('the later rename wins', async () => {
      await editOffline(
        ({ services }) => services.listRepository.renameList(list.id, 'Earlier'),
        ({ services }) => services.listRepository.renameList(list.id, 'Later')
      );

      expect(selectFromPhones(state => state.stockLists[list.id].name)).toEqual(['Later', 'Later']);
    });

    test("switching a reminder off and on keeps another phone's new time", async () => {
      await editOffline(
        ({ store }) => store.dispatch(saveReminder({ ...reminder, time: '18:00' })),
        async ({ store }) => {
          await store.dispatch(saveReminder({ ...reminder, enabled: false }));
          await store.dispatch(saveReminder({ ...reminder, enabled: true }));
        }
      );

      expect(selectFromPhones(state => state.reminders[reminder.id].time)).toEqual([
        '18:00',
        '18:00',
      ]);
    });

    test('the later of two lists with one name gets " (2)"', async () => {
      const ids = [];
      const importList = async ({ database }) => {
        const fields = buildStockList({ name: 'Safe', createdAt: Date.now() });
        ids.push((await database.createStockList(fields, buildItems(1))).id);
      };

      await editOffline(importList, importList);

      const expectedNames = ['Safe', 'Safe (2)'];
      expect(selectFromPhones(state => ids.map(id => state.stockLists[id].name))).toEqual([
        expectedNames,
        expectedNames,
      ]);
    });

    test('a note goes with its item, but "not stock" stays', async ({ launchPhone }) => {
      const entries = [
        [buildEpc(0), buildNote()],
        [buildEpc(99), buildNote()],
        [buildEpc(500), buildNote({ reason: NOTE_REASON.NOT_STOCK })],
      ];

      await editOffline(
        ({ database }) => database.replaceStockListItems(list.id, {}, buildItems(99)),
        ({ database }) => database.saveTagNotes(list.id, entries, Date.now())
      );

      const { notes } = (await readServerData(launchPhone)).lists[list.id];
      expect(Object.keys(notes).sort()).toEqual([buildEpc(0), buildEpc(500)]);
    });
  });
});

test('a new phone does not download the note of an item that has left', async ({ launchPhone }) => {
  const [{ database }] = phones;
  await database.saveTagNotes(list.id, [[buildEpc(99), buildNote()]], Date.now());
  await syncUntilSettled(phones);
  await database.replaceStockListItems(list.id, {}, buildItems(99));
  await syncUntilSettled(phones);

  const newPhone = await launchPhone();
  await newPhone.completeSync();

  expect(JSON.stringify(newPhone.storage.getEntries())).not.toContain(buildEpc(99));
});
