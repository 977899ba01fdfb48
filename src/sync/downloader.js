import { Mutex } from 'async-mutex';

import { NOT_FOUND_CODE } from '../database';
import { ChunkSizer } from './ChunkSizer';

/** Each download resolves to `false` if the server has replaced or deleted the rows meanwhile. */
export const createDownloader = ({ syncApi, database: { downloads } }) => {
  // Locked per chunk, so that a screen and the background sync share one download of the same rows.
  const mutex = new Mutex();
  const sizer = new ChunkSizer();

  const downloadRows = async ({ getDownload, fetchChunk, appendRows, onProgress }) => {
    const isComplete = ({ offset, rowCount }) => offset >= rowCount;
    const downloadNextChunk = async () => {
      const download = getDownload();
      if (isComplete(download)) return;
      onProgress?.(download.offset / download.rowCount);
      const { columns } = await sizer.transferChunk(download.rowCount - download.offset, limit =>
        fetchChunk({ ...download, limit })
      );
      await appendRows(download, columns);
    };

    try {
      while (!isComplete(getDownload())) await mutex.runExclusive(downloadNextChunk);
      return true;
    } catch (error) {
      if (error.code === NOT_FOUND_CODE) return false;
      throw error;
    }
  };

  return {
    downloadItems: (list, { signal, onProgress }) =>
      downloadRows({
        getDownload: () => downloads.getItemDownload(list),
        fetchChunk: download => syncApi.fetchItems(list.snapshotId, download, signal),
        appendRows: (download, columns) =>
          downloads.appendItems(list.snapshotId, download, columns),
        onProgress,
      }),

    downloadResults: (sessionId, { signal, onProgress }) =>
      downloadRows({
        getDownload: () => downloads.getResultDownload(sessionId),
        fetchChunk: download => syncApi.fetchResults(sessionId, download, signal),
        appendRows: (download, columns) => downloads.appendResults(sessionId, download, columns),
        onProgress,
      }),
  };
};
