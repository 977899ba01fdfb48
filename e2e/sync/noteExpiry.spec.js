import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  buildEpc,
  buildItems,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { NOTE_REASON } from '../../src/domain/records';
import { expect, test } from './fixtures';

const EPC = buildEpc(0);

const getPastTime = (phone, minuteCount) =>
  phone.services.clock.getTime() - minuteCount * millisecondsInMinute;

/**
 * One phone notes a tag and another reads it, both offline. They then sync in `syncOrder`, and this
 * resolves to whether each still has the note.
 */
const noteAndRead = async (launchPhone, options) => {
  const { reason = NOTE_REASON.REPAIR, readAgeMinutes, clockErrors = [0, 0], syncOrder } = options;
  const phones = await Promise.all(clockErrors.map(clockErrorMs => launchPhone({ clockErrorMs })));
  const [notingPhone, readingPhone] = phones;
  const list = await notingPhone.database.createStockList(buildStockList(), buildItems(1));
  for (const phone of phones) {
    await phone.completeSync();
    phone.setOnline(false);
  }

  const notedAt = getPastTime(notingPhone, 10);
  await notingPhone.database.saveTagNotes(
    list.id,
    [[EPC, { reason, text: null, notedAt }]],
    notedAt
  );
  const lastReadAt = getPastTime(readingPhone, readAgeMinutes);
  const session = buildScanSession({ listId: list.id, finishedAt: lastReadAt });
  await readingPhone.database.finishScanSession(session, [buildResult({ lastReadAt })]);

  for (const index of [...syncOrder, ...syncOrder, ...syncOrder]) {
    phones[index].setOnline(true);
    await phones[index].completeSync();
  }
  const notes = await Promise.all(phones.map(phone => phone.database.readTagNotes(list.id)));
  return notes.map(notesByEpc => notesByEpc.has(EPC));
};

const CLOCK_ERRORS = [
  [0, 0],
  [millisecondsInDay, 0],
  [-millisecondsInDay, 0],
  [0, millisecondsInDay],
  [0, -millisecondsInDay],
];

for (const syncOrder of [
  [0, 1],
  [1, 0],
]) {
  for (const clockErrors of CLOCK_ERRORS) {
    test.describe(`in sync order ${syncOrder} with clock errors ${clockErrors}`, () => {
      test("a later read ends another phone's note", async ({ launchPhone }) => {
        const options = { readAgeMinutes: 5, clockErrors, syncOrder };

        expect(await noteAndRead(launchPhone, options)).toEqual([false, false]);
      });

      test("an earlier read keeps another phone's note", async ({ launchPhone }) => {
        const options = { readAgeMinutes: 15, clockErrors, syncOrder };

        expect(await noteAndRead(launchPhone, options)).toEqual([true, true]);
      });
    });
  }
}

test('a later read keeps "not stock"', async ({ launchPhone }) => {
  const options = { reason: NOTE_REASON.NOT_STOCK, readAgeMinutes: 5, syncOrder: [0, 1] };

  expect(await noteAndRead(launchPhone, options)).toEqual([true, true]);
});
