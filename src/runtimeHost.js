import { Mutex } from 'async-mutex';

import { eraseAccountData } from './database';
import { startRuntime } from './runtime';
import { createEvent } from './tasks';

/**
 * Keeps one runtime running, for the credentials in the keychain. Its state is
 * `{ runtime, isReady, error }`; while a runtime stops, it stays in `runtime` and is not ready.
 */
export const createRuntimeHost = deviceServices => {
  const { keychain, storage } = deviceServices;
  const changeEvent = createEvent();
  const mutex = new Mutex();
  let mountCount = 0;
  let state = { runtime: null, isReady: false, error: null };

  const updateState = patch => {
    state = { ...state, ...patch };
    changeEvent.emit();
  };

  const stopRuntime = async () => {
    if (!state.isReady) return;
    updateState({ isReady: false });
    await state.runtime.stop();
  };

  /** `prepareOptions` runs between the two runtimes, and returns options for `startRuntime`. */
  const replaceRuntime = async prepareOptions => {
    try {
      await stopRuntime();
      const runtime = await startRuntime({
        ...(await prepareOptions()),
        deviceServices,
        changeCredentials: (credentials, options) =>
          changeCredentials(runtime, credentials, options),
      });
      updateState({ runtime, isReady: true, error: null });
    } catch (error) {
      updateState({ error });
    }
  };

  const changeCredentials = (runtime, credentials, { signOutReason, shouldEraseData } = {}) =>
    mutex.runExclusive(async () => {
      // Several requests of one runtime can each report a 401.
      if (runtime !== state.runtime) return;

      const { account } = runtime.services;
      await replaceRuntime(async () => {
        if (shouldEraseData) await eraseAccountData({ storage, accountId: account.id });
        await (credentials ? keychain.saveCredentials(credentials) : keychain.clearCredentials());
        return {
          credentials,
          signOutReason,
          previousEmail: shouldEraseData ? null : account.email,
        };
      });
    });

  const startHost = () =>
    mutex.runExclusive(() =>
      replaceRuntime(async () => ({ credentials: await keychain.readCredentials() }))
    );

  const stopHost = () => mutex.runExclusive(stopRuntime);

  const detachMount = () => {
    mountCount -= 1;
    if (mountCount === 0) stopHost();
  };

  return {
    /** Starts a runtime, which stops once every mount has called the function that it received. */
    attach: () => {
      mountCount += 1;
      startHost();
      return detachMount;
    },
    start: startHost,
    stop: stopHost,
    getState: () => state,
    onChange: changeEvent.subscribe,
  };
};
