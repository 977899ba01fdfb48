import { SESSION_STATUS } from '../../src/domain/records';

/** Returns everything that `phone` shows of its account and that other phones must show too. */
export const readAccountData = async phone => {
  const { database, syncEngine } = phone.services;
  const { stockLists, scanSessions, reminders } = phone.state;
  const data = { lists: {}, sessions: {}, reminders };

  for (const list of Object.values(stockLists)) {
    const items = await database.readItems(list.snapshotId);
    const notes = Object.fromEntries(await database.readTagNotes(list.id));
    data.lists[list.id] = { ...list, items, notes };
  }
  for (const { isStartedOnDevice, ...session } of Object.values(scanSessions)) {
    if (session.status !== SESSION_STATUS.FINISHED) continue;
    data.sessions[session.id] = { ...session, results: await syncEngine.loadResults(session.id) };
  }
  return data;
};
