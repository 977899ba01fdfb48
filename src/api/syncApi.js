import { RECORD_TYPE } from '../domain/records';

const PATHS_BY_RECORD_TYPE = {
  [RECORD_TYPE.STOCK_LIST]: '/lists',
  [RECORD_TYPE.SCAN_SESSION]: '/sessions',
  [RECORD_TYPE.REMINDER]: '/reminders',
};

const CHECKPOINT_HEADER = 'x-checkpoint';
// React Native compresses a text body that has this header, outside the JavaScript thread.
export const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const getData = response => response.data;

/**
 * @param {import('axios').AxiosInstance} api
 * @param {{ getCheckpoint: () => ?string, saveCheckpoint: (checkpoint: string) => Promise }} history
 */
export const createSyncApi = (api, { getCheckpoint, saveCheckpoint }) => {
  /**
   * The server refuses the request unless it still has the history of the phone's checkpoint. Such
   * requests must not overlap, so that each new checkpoint includes the previous one.
   */
  const sendInHistory = async (method, url, { headers, ...config } = {}) => {
    const response = await api.request({
      ...config,
      method,
      url,
      headers: { ...headers, [CHECKPOINT_HEADER]: getCheckpoint() },
    });
    const checkpoint = response.headers[CHECKPOINT_HEADER];
    if (checkpoint) await saveCheckpoint(checkpoint);
    return response.data;
  };

  const uploadChunk = (url, data, params) =>
    api.request({ method: 'put', url, data, params, headers: GZIP_HEADERS }).then(getData);

  const fetchChunk = (url, params, signal) =>
    api.request({ method: 'get', url, params, signal }).then(getData);

  return {
    /** @returns {Promise<import('./schema').ChangePage>} */
    fetchChanges: params => sendInHistory('get', '/changes', { params }),

    /** @returns {Promise<import('./schema').ItemChunk>} */
    fetchItems: (snapshotId, { offset, limit }, signal) =>
      fetchChunk(`/snapshots/${snapshotId}/items`, { offset, limit }, signal),

    /** @returns {Promise<import('./schema').ResultChunk>} */
    fetchResults: (sessionId, { offset, limit, revision }, signal) =>
      fetchChunk(`/sessions/${sessionId}/results`, { offset, limit, revision }, signal),

    /**
     * @param {import('./schema').ListSaveBody} data
     * @returns {Promise<import('./schema').UploadState>}
     */
    saveList: (listId, data) => sendInHistory('put', `/lists/${listId}`, { data }),

    /**
     * @param {import('./schema').ItemChunk} data
     * @returns {Promise<import('./schema').UploadState>}
     */
    uploadItems: ({ snapshotId }, offset, data) =>
      uploadChunk(`/snapshots/${snapshotId}/chunks/${offset}`, data),

    /** @param {import('./schema').ListRenameBody} data */
    renameList: (listId, data) => sendInHistory('put', `/lists/${listId}/name`, { data }),

    /** @param {import('./schema').NoteSaveBody} data */
    saveNotes: (listId, data) =>
      sendInHistory('patch', `/lists/${listId}/notes`, { data, headers: GZIP_HEADERS }),

    /**
     * @param {import('./schema').SessionSaveBody} data
     * @returns {Promise<import('./schema').UploadState>}
     */
    saveSession: (sessionId, data) => sendInHistory('put', `/sessions/${sessionId}`, { data }),

    /**
     * @param {import('./schema').ResultChunk} data
     * @returns {Promise<import('./schema').UploadState>}
     */
    uploadResults: ({ id, revision }, offset, data) =>
      uploadChunk(`/sessions/${id}/chunks/${offset}`, data, { revision }),

    /** @param {import('./schema').ResultUpdateBody} data */
    updateResults: (sessionId, data) =>
      sendInHistory('patch', `/sessions/${sessionId}/results`, { data, headers: GZIP_HEADERS }),

    /** @param {import('./schema').ReminderSaveBody} data */
    saveReminder: (reminderId, data) => sendInHistory('put', `/reminders/${reminderId}`, { data }),

    /**
     * @param {import('./schema').ActivitySaveBody} data
     * @returns {Promise<import('./schema').ActivityTimes>}
     */
    appendActivity: (eventId, data) =>
      sendInHistory('put', `/activity/${eventId}`, { data, headers: GZIP_HEADERS }),

    deleteRecord: (recordType, id) =>
      sendInHistory('delete', `${PATHS_BY_RECORD_TYPE[recordType]}/${id}`),
  };
};
