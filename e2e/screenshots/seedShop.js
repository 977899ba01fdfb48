import { SAMPLES } from '../../dev/samples';
import { buildReminder } from '../../dev/testing/builders';
import { REPEAT, SOURCE_TYPE } from '../../src/domain/records';
import { getHeading } from '../support/app';
import { seedPhone } from '../support/seedPhone';

const DAY_MS = 86400000;

const listEpcs = items => items.map(({ epc }) => epc);

/** Gives the phone three lists, three finished checks and three reminders, one of them due. */
export const seedShop = async ({ page, account }) => {
  const [goldItems, watchItems] = [SAMPLES.goldShowroom.getItems(), SAMPLES.watches.getItems()];
  const now = Date.now();

  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, database }) => {
    const goldList = await addList(goldItems, {
      sourceType: SOURCE_TYPE.SHEET,
      lastRefreshedAt: now,
    });
    const watchList = await addList(watchItems, {
      name: 'Watches 2027-01-02',
      lastRefreshedAt: now - 8 * DAY_MS,
    });
    await addList(SAMPLES.myanmarGold.getItems(), {
      name: 'ရွှေထည်စာရင်း',
      lastRefreshedAt: now - 2 * DAY_MS,
    });

    await addFinishedCheck(goldList, listEpcs(goldItems.slice(41)), { ageMs: 1.1 * DAY_MS });
    await addFinishedCheck(watchList, listEpcs(watchItems), { ageMs: 2.2 * DAY_MS });
    await addFinishedCheck(goldList, listEpcs(goldItems.slice(170)), { ageMs: 3.4 * DAY_MS });

    const reminders = [
      {
        listId: goldList.id,
        filter: { group: null, location: 'Front counter' },
        scheduledAt: now - DAY_MS,
      },
      {
        listId: watchList.id,
        repeat: REPEAT.WEEKLY,
        weekdays: [1, 5],
        time: '17:30',
        enabled: false,
      },
      {
        listId: goldList.id,
        repeat: REPEAT.ONCE,
        date: new Date(now + 20 * DAY_MS).toISOString().slice(0, 10),
        time: '19:00',
      },
    ];
    for (const fields of reminders) await database.saveReminder(buildReminder(fields));
  });
  await getHeading(page, 'Stock lists').waitFor();
};
