/** @typedef {import('./schema').Credentials} Credentials */

/**
 * @param {import('./schema').SignUpBody} body
 * @returns {Promise<Credentials>}
 */
export const sendSignUp = async (api, body) => (await api.post('/auth/signup', body)).data;

/**
 * @param {import('./schema').SignInBody} body
 * @returns {Promise<Credentials>}
 */
export const sendSignIn = async (api, body) => (await api.post('/auth/signin', body)).data;

/**
 * @param {import('./schema').ResetRequestBody} body
 * @returns {Promise<import('./schema').PendingReset>}
 */
export const sendResetRequest = async (api, body) => (await api.post('/auth/reset', body)).data;

/** @param {import('./schema').ResetCodeBody} body */
export const sendResetCode = (api, body) => api.post('/auth/reset/verify', body);

/**
 * @param {import('./schema').ResetConfirmationBody} body
 * @returns {Promise<Credentials>}
 */
export const sendResetConfirmation = async (api, body) =>
  (await api.post('/auth/reset/confirm', body)).data;

/** @param {import('./schema').AccountDeletionBody} body */
export const sendAccountDeletion = (api, body) => api.delete('/account', { data: body });

/** @returns {Promise<import('./schema').DeletionStatus>} */
export const fetchDeletionStatus = async (api, accountId) =>
  (await api.get(`/accounts/${accountId}/deletion`)).data;
