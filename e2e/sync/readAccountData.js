import { readEvents } from '../../dev/testing/activityEvents';

/** Returns everything that `phone` shows of its account and that other phones must show too. */
export const readAccountData = async phone => {
  const { database, resultRepository } = phone.services;
  const { stockLists, scanSessions, reminders } = phone.state;
  const data = { lists: {}, sessions: {}, reminders, events: await readEvents(database) };

  for (const list of Object.values(stockLists)) {
    const items = await database.readItems(list.snapshotId);
    const notes = Object.fromEntries(await database.readTagNotes(list.id));
    data.lists[list.id] = { ...list, items, notes };
  }
  for (const { deviceClock, isStartedOnDevice, ...session } of Object.values(scanSessions)) {
    data.sessions[session.id] = {
      ...session,
      results: await resultRepository.loadResults(session.id),
    };
  }
  return data;
};

/** Returns what a phone that signs in now shows. */
export const readServerData = async (launchPhone, properties) => {
  const phone = await launchPhone(properties);
  await phone.completeSync();
  const data = await readAccountData(phone);
  await phone.stopApp();
  return data;
};
