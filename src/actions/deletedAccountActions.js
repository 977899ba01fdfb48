import { Mutex } from 'async-mutex';

import { fetchDeletionStatus } from '../api/accountApi';
import { eraseAccountData, listStoredAccountIds } from '../database';
import { signOutReasonChanged } from '../reducers/signOutReducer';

const checkStoredAccounts =
  () =>
  async (dispatch, getState, { account, api, storage }) => {
    const accountIds = (await listStoredAccountIds(storage)).filter(id => id !== account.id);
    for (const accountId of accountIds) {
      const { isDeleted, isLost } = await fetchDeletionStatus(api, accountId);
      if (isLost) dispatch(signOutReasonChanged('lost'));
      if (isDeleted) {
        await eraseAccountData({ storage, accountId });
        // With several accounts on the phone, the notice could be about someone else's.
        dispatch(signOutReasonChanged(accountIds.length === 1 ? 'deleted' : null));
      }
    }
  };

/**
 * A signed-out account keeps its data on the phone and gets no 401 that reports its deletion, or
 * its loss in a restore. This asks the server about each one: at launch, on reconnection and on
 * return to the foreground.
 */
export const watchDeletedAccounts =
  () =>
  (dispatch, getState, { appState, network }) => {
    const mutex = new Mutex();
    const checkAccounts = isAvailable => {
      if (!isAvailable) return;
      // The next occasion repeats a failed attempt.
      mutex.runExclusive(() => dispatch(checkStoredAccounts())).catch(() => {});
    };
    const unsubscribeFunctions = [network, appState].map(source => source.onChange(checkAccounts));

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      return mutex.waitForUnlock();
    };
  };
