import { RECORD_TYPE } from '../domain/records';

const PATHS_BY_RECORD_TYPE = {
  [RECORD_TYPE.STOCK_LIST]: '/lists',
  [RECORD_TYPE.SCAN_SESSION]: '/sessions',
  [RECORD_TYPE.REMINDER]: '/reminders',
};

// React Native compresses a text body that has this header, outside the JavaScript thread.
export const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const getData = response => response.data;

/** @param {import('axios').AxiosInstance} api */
export const createSyncApi = api => ({
  /** @returns {Promise<import('./schema').ChangePage>} */
  fetchChanges: (cursor, deviceTime) =>
    api.get('/changes', { params: { cursor, deviceTime } }).then(getData),

  /** @returns {Promise<import('./schema').ItemChunk>} */
  fetchItems: (snapshotId, { offset, limit }, signal) =>
    api.get(`/snapshots/${snapshotId}/items`, { params: { offset, limit }, signal }).then(getData),

  /** @returns {Promise<import('./schema').ResultChunk>} */
  fetchResults: (sessionId, { offset, limit, revision }, signal) =>
    api
      .get(`/sessions/${sessionId}/results`, { params: { offset, limit, revision }, signal })
      .then(getData),

  /**
   * @param {import('./schema').ListSaveBody} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  saveList: (listId, body) => api.put(`/lists/${listId}`, body).then(getData),

  /**
   * @param {import('./schema').ItemChunk} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  uploadItems: ({ snapshotId }, offset, body) =>
    api
      .put(`/snapshots/${snapshotId}/chunks/${offset}`, body, { headers: GZIP_HEADERS })
      .then(getData),

  /** @param {import('./schema').ListRenameBody} body */
  renameList: (listId, body) => api.put(`/lists/${listId}/name`, body),

  /** @param {import('./schema').NoteSaveBody} body */
  saveNotes: (listId, body) => api.patch(`/lists/${listId}/notes`, body, { headers: GZIP_HEADERS }),

  /**
   * @param {import('./schema').SessionSaveBody} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  saveSession: (sessionId, body) => api.put(`/sessions/${sessionId}`, body).then(getData),

  /**
   * @param {import('./schema').ResultChunk} body
   * @returns {Promise<import('./schema').UploadState>}
   */
  uploadResults: ({ id, revision }, offset, body) =>
    api
      .put(`/sessions/${id}/chunks/${offset}`, body, {
        params: { revision },
        headers: GZIP_HEADERS,
      })
      .then(getData),

  /** @param {import('./schema').ResultUpdateBody} body */
  updateResults: (sessionId, body) =>
    api.patch(`/sessions/${sessionId}/results`, body, { headers: GZIP_HEADERS }),

  /** @param {import('./schema').ReminderSaveBody} body */
  saveReminder: (reminderId, body) => api.put(`/reminders/${reminderId}`, body),

  deleteRecord: (recordType, id) => api.delete(`${PATHS_BY_RECORD_TYPE[recordType]}/${id}`),
});
