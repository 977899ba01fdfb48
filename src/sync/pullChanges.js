import { millisecondsInDay } from 'date-fns/constants';

import { RECORD_TYPE } from '../domain/records';
import { listFinishedSessions } from '../domain/sessions';

const createDownloadOptions = ({ onTransfer }, listName) => ({
  onProgress: fraction => onTransfer({ direction: 'download', listName, fraction }),
});

const applyNoteChanges = async (remoteChanges, tagNotes) => {
  for (const listId of new Set(tagNotes.map(change => change.listId))) {
    const changes = tagNotes
      .filter(change => change.listId === listId)
      .map(({ epc, reason, text, notedAt }) => ({
        epc,
        note: reason && { reason, text, notedAt },
      }));
    await remoteChanges.applyNotes(listId, changes);
  }
};

/** Every step is idempotent and the cursor is stored last, so an interrupted page is repeated. */
const pullPage = async context => {
  const { syncApi, downloader, database, clock } = context;
  const { remoteChanges } = database;
  const page = await syncApi.fetchChanges(remoteChanges.getSyncState().cursor, clock.getTime());
  let { hasMore } = page;

  for (const list of page.stockLists) {
    const isCurrent = await downloader.downloadItems(
      list,
      createDownloadOptions(context, list.name)
    );
    if (isCurrent) await remoteChanges.applyList(list);
    else hasMore = true;
  }
  await applyNoteChanges(remoteChanges, page.tagNotes);
  await remoteChanges.completePage(page);
  return { hasMore, serverTime: page.serverTime };
};

/**
 * Stores every change after the saved cursor, downloads the results of the last 24 hours, and
 * drops older results if there are too many.
 *
 * @param {import('./SyncEngine').SyncContext} context
 * @param {(sessionId: string) => boolean} isSessionInUse
 */
export const pullChanges = async (context, isSessionInUse) => {
  const { downloader, database } = context;
  let page;
  do {
    page = await pullPage(context);
  } while (page.hasMore);

  const isRecent = session => session.finishedAt >= page.serverTime - millisecondsInDay;
  const sessions = listFinishedSessions(database.getRecords(RECORD_TYPE.SCAN_SESSION));
  for (const { id, listName } of sessions.filter(isRecent)) {
    await downloader.downloadResults(id, createDownloadOptions(context, listName));
  }
  await database.remoteChanges.expireNotes();
  await database.downloads.reclaimStorage(
    session => isRecent(session) || isSessionInUse(session.id)
  );
};
