import {
  fetchDeletionStatus,
  sendAccountDeletion,
  sendResetCode,
  sendResetConfirmation,
  sendResetRequest,
  sendSignIn,
  sendSignUp,
} from '../api/accountApi';
import { listPreviousAccountIds } from '../database';
import { AppError } from '../domain/AppError';
import { pendingResetChanged } from '../reducers/passwordResetReducer';
import { selectPendingReset } from '../selectors/accountSelectors';
import { selectLanguage } from '../selectors/settingsSelectors';

const EXPIRY_SIGN_OUT = { signOutReason: 'expired' };
const DELETION_SIGN_OUT = { signOutReason: 'deleted', shouldEraseData: true };

/** Returns the ID of an account with the same e-mail that the server lost and this phone holds. */
const findLostAccountId = async ({ api, storage }, credentials) => {
  for (const accountId of await listPreviousAccountIds(storage, credentials)) {
    if ((await fetchDeletionStatus(api, accountId)).isLost) return accountId;
  }
  return null;
};

const authenticateWith =
  (sendRequest, body) =>
  async (dispatch, getState, { account, api, storage }) => {
    const credentials = await sendRequest(api, body);
    const lostAccountId = await findLostAccountId({ api, storage }, credentials);
    dispatch(pendingResetChanged(null));
    await account.changeCredentials(credentials, { lostAccountId });
  };

export const signIn = ({ email, password }) => authenticateWith(sendSignIn, { email, password });

export const signUp = ({ email, password }) => authenticateWith(sendSignUp, { email, password });

/** Returns the options of `changeCredentials` after a 401 with `errorCode`. */
export const getSignOutOptions = errorCode =>
  errorCode === 'account_deleted' ? DELETION_SIGN_OUT : EXPIRY_SIGN_OUT;

export const deleteAccount =
  password =>
  async (dispatch, getState, { account, api }) => {
    await sendAccountDeletion(api, { password });
    await account.changeCredentials(null, DELETION_SIGN_OUT);
  };

export const requestPasswordReset =
  email =>
  async (dispatch, getState, { api, clock }) => {
    const language = selectLanguage(getState());
    const { requestId, expiresInSeconds } = await sendResetRequest(api, { email, language });
    const expiresAt = clock.getTime() + expiresInSeconds * 1000;
    dispatch(pendingResetChanged({ email, requestId, expiresAt }));
  };

export const verifyResetCode =
  code =>
  async (dispatch, getState, { api }) => {
    const { requestId } = selectPendingReset(getState());
    await sendResetCode(api, { requestId, code });
  };

// The server may have accepted an earlier confirmation, whose response was lost.
const signInAfterReset = credentials => dispatch =>
  dispatch(signIn(credentials)).catch(error => {
    if (error.code !== 'credentials_invalid') throw error;
    throw new AppError('reset_unconfirmed', 'Neither the reset code nor the password is valid');
  });

/** Signs this phone in, and every other phone of the account out. */
export const confirmPasswordReset =
  ({ code, password }) =>
  async (dispatch, getState, { clock }) => {
    const pendingReset = selectPendingReset(getState());
    const { email, requestId, expiresAt } = pendingReset;
    const mayBeUsed = pendingReset.mayBeUsed || clock.getTime() < expiresAt;
    dispatch(pendingResetChanged({ ...pendingReset, mayBeUsed }));
    try {
      await dispatch(authenticateWith(sendResetConfirmation, { requestId, code, password }));
    } catch (error) {
      if (error.code !== 'reset_code_invalid' || !mayBeUsed) throw error;
      await dispatch(signInAfterReset({ email, password }));
    }
  };
