import { RECORD_TYPE } from '../domain/records';

const PATHS_BY_RECORD_TYPE = {
  [RECORD_TYPE.STOCK_LIST]: '/lists',
  [RECORD_TYPE.SCAN_SESSION]: '/sessions',
  [RECORD_TYPE.REMINDER]: '/reminders',
};

const getData = response => response.data;

/** @param {import('axios').AxiosInstance} api */
export const createSyncApi = api => ({
  /** @returns {Promise<import('./schema').ChangePage>} */
  fetchChanges: (cursor, deviceTime) =>
    api.get('/changes', { params: { cursor, deviceTime } }).then(getData),

  /** @returns {Promise<import('./schema').ItemChunk>} */
  fetchItems: (snapshotId, { offset }) =>
    api.get(`/snapshots/${snapshotId}/items`, { params: { offset } }).then(getData),

  /** @returns {Promise<import('./schema').ResultChunk>} */
  fetchResults: (sessionId, { offset, revision }, signal) =>
    api
      .get(`/sessions/${sessionId}/results`, { params: { offset, revision }, signal })
      .then(getData),

  /**
   * @param {import('./schema').ListSaveBody} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  saveList: (listId, body) => api.put(`/lists/${listId}`, body).then(getData),

  /** @param {import('./schema').ItemChunk} body */
  uploadItems: (snapshotId, chunkIndex, body) =>
    api.put(`/snapshots/${snapshotId}/chunks/${chunkIndex}`, body),

  /** @param {import('./schema').ListRenameBody} body */
  renameList: (listId, body) => api.put(`/lists/${listId}/name`, body),

  /** @param {import('./schema').NoteSaveBody} body */
  saveNotes: (listId, body) => api.patch(`/lists/${listId}/notes`, body),

  /**
   * @param {import('./schema').SessionSaveBody} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  saveSession: (sessionId, body) => api.put(`/sessions/${sessionId}`, body).then(getData),

  /** @param {import('./schema').ResultChunk} body */
  uploadResults: (sessionId, chunkIndex, body) =>
    api.put(`/sessions/${sessionId}/chunks/${chunkIndex}`, body),

  /** @param {import('./schema').ResultUpdateBody} body */
  updateResults: (sessionId, body) => api.patch(`/sessions/${sessionId}/results`, body),

  /** @param {import('./schema').ReminderSaveBody} body */
  saveReminder: (reminderId, body) => api.put(`/reminders/${reminderId}`, body),

  deleteRecord: (recordType, id) => api.delete(`${PATHS_BY_RECORD_TYPE[recordType]}/${id}`),
});
