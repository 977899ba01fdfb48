import { millisecondsInDay } from 'date-fns/constants';

import { RECORD_TYPE } from '../domain/records';
import { listFinishedSessions } from '../domain/sessions';
import { fetchPage } from './changeFeed';
import { renameDuplicateLists } from './renameDuplicateLists';

const createDownloadOptions = ({ onTransfer }, listName) => ({
  onProgress: fraction => onTransfer({ direction: 'download', listName, fraction }),
});

const applyNoteChanges = async (remoteChanges, tagNotes) => {
  for (const listId of new Set(tagNotes.map(change => change.listId))) {
    await remoteChanges.applyNotes(
      listId,
      tagNotes.filter(change => change.listId === listId)
    );
  }
};

/** Every step is idempotent and the cursor is stored last, so an interrupted page is repeated. */
const pullPage = async context => {
  const { downloader, database } = context;
  const { remoteChanges } = database;
  const page = await fetchPage(context, {
    cursor: remoteChanges.getSyncState().cursor,
    skipRemovedNotes: !remoteChanges.hasNotes(),
  });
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
  await renameDuplicateLists(database);

  // A stored list lacks items only after they were found damaged.
  for (const list of database.getRecords(RECORD_TYPE.STOCK_LIST)) {
    await downloader.downloadItems(list, createDownloadOptions(context, list.name));
  }
  const isRecent = session => session.finishedAt >= page.serverTime - millisecondsInDay;
  const sessions = listFinishedSessions(database.getRecords(RECORD_TYPE.SCAN_SESSION));
  for (const { id, listName } of sessions.filter(isRecent)) {
    await downloader.downloadResults(id, createDownloadOptions(context, listName));
  }
  await database.remoteChanges.applyPendingLayouts();
  await database.remoteChanges.cleanUpNotes();
  await database.activity.deleteOldEvents();
  await database.downloads.reclaimStorage(
    session => isRecent(session) || isSessionInUse(session.id)
  );
};
