/** @typedef {import('./schema').Entitlement} Entitlement */

/** @returns {Promise<Entitlement>} */
export const fetchEntitlement = async api => (await api.get('/subscription')).data;

/**
 * Makes the server ask the stores again.
 * @returns {Promise<Entitlement>}
 */
export const reverifyEntitlement = async api => (await api.post('/subscription/verification')).data;

/**
 * @param {import('./schema').PurchaseSubmission} submission
 * @returns {Promise<Entitlement>}
 */
export const postPurchase = async (api, submission) =>
  (await api.post('/subscription/purchases', submission)).data;

/**
 * @param {import('./schema').PendingPurchaseReport} report
 * @returns {Promise<Entitlement>}
 */
export const postPendingPurchase = async (api, report) =>
  (await api.post('/subscription/pending-purchase', report)).data;
