import { Mutex } from 'async-mutex';

import { eraseAccountData, moveAccountData, repairDatabase, saveAccountEmail } from './database';
import { startRuntime } from './runtime';
import { createEvent } from './tasks';

/**
 * Keeps one runtime running, for the credentials in the keychain. Its state is
 * `{ runtime, isReady, error }`; while a runtime stops, it stays in `runtime` and is not ready.
 */
export class RuntimeHost {
  #deviceServices;
  #state = { runtime: null, isReady: false, error: null };
  #mountCount = 0;
  #mutex = new Mutex();
  #changeEvent = createEvent();

  onChange = this.#changeEvent.subscribe;

  constructor(deviceServices) {
    this.#deviceServices = deviceServices;
  }

  getState() {
    return this.#state;
  }

  /** Starts a runtime, which stops once every mount has called the function that it received. */
  attach() {
    this.#mountCount += 1;
    this.start();
    return () => {
      this.#mountCount -= 1;
      if (this.#mountCount === 0) this.stop();
    };
  }

  start() {
    const { keychain } = this.#deviceServices;
    return this.#mutex.runExclusive(() =>
      this.#replaceRuntime(async () => ({ credentials: await keychain.readCredentials() }))
    );
  }

  /** Like `start`, after discarding the damaged pages of the account's database. */
  repairAndStart() {
    const { keychain, storage } = this.#deviceServices;
    return this.#mutex.runExclusive(() =>
      this.#replaceRuntime(async () => {
        const credentials = await keychain.readCredentials();
        await repairDatabase({ storage, accountId: credentials.accountId });
        return { credentials };
      })
    );
  }

  stop() {
    return this.#mutex.runExclusive(() => this.#stopRuntime());
  }

  #updateState(patch) {
    this.#state = { ...this.#state, ...patch };
    this.#changeEvent.emit();
  }

  async #stopRuntime() {
    if (!this.#state.isReady) return;
    this.#updateState({ isReady: false });
    await this.#state.runtime.stop();
  }

  /** `prepareOptions` runs between the two runtimes, and returns options for `startRuntime`. */
  async #replaceRuntime(prepareOptions) {
    try {
      await this.#stopRuntime();
      const runtimeOptions = await prepareOptions();
      if (runtimeOptions.credentials) {
        // A full disk must not stop the launch. The next one repeats the write.
        await saveAccountEmail(this.#deviceServices.storage, runtimeOptions.credentials).catch(
          () => {}
        );
      }
      const runtime = await startRuntime({
        ...runtimeOptions,
        deviceServices: this.#deviceServices,
        changeCredentials: (credentials, options) =>
          this.#mutex.runExclusive(() => this.#changeCredentials(runtime, credentials, options)),
      });
      this.#updateState({ runtime, isReady: true, error: null });
    } catch (error) {
      this.#updateState({ error });
    }
  }

  async #changeCredentials(runtime, credentials, options = {}) {
    const { signOutReason, shouldEraseData, lostAccountId } = options;
    // Several requests of one runtime can each report a 401.
    if (runtime !== this.#state.runtime) return;

    const { account, keychain, storage } = runtime.services;
    await this.#replaceRuntime(async () => {
      if (shouldEraseData) await eraseAccountData({ storage, accountId: account.id });
      if (lostAccountId) {
        const targetAccountId = credentials.accountId;
        await moveAccountData({ storage, sourceAccountId: lostAccountId, targetAccountId });
      }
      await (credentials ? keychain.saveCredentials(credentials) : keychain.clearCredentials());
      return { credentials, signOutReason, previousEmail: shouldEraseData ? null : account.email };
    });
  }
}
