import { Mutex } from 'async-mutex';

import { COMMAND_ATTEMPT_COUNT } from './commandQueue';

/** @typedef {{ search: ?import('./searches').Search }} Operation Without a search, an inventory. */

const isSameOperation = (first, second) =>
  Boolean(first) === Boolean(second) && first?.search?.key === second?.search?.key;

/**
 * Brings the RFID module to the requested power and operation. Requests are queued, and each one
 * applies the newest values, so a burst of trigger presses leaves no backlog of commands.
 *
 * @param {import('./models').CommandSet} commands
 * @param {{ onStopFailure: () => Promise }} options
 */
export const createOperationController = (commands, { onStopFailure }) => {
  const mutex = new Mutex();
  const requested = { powerDbm: null, operation: null };
  const configured = { powerDbm: null, operation: null };
  let runningOperation = null;
  let isInterrupted = false;

  const stopOperation = async () => {
    try {
      await commands.stopOperation();
    } catch (error) {
      await onStopFailure();
      throw error;
    } finally {
      runningOperation = null;
    }
  };

  const startOperation = async (attempt = 1) => {
    try {
      isInterrupted = false;
      await commands.startOperation();
      runningOperation = configured.operation;
    } catch (error) {
      // If only the reply was lost, the module is running and accepts nothing but a stop.
      await stopOperation();
      if (attempt === COMMAND_ATTEMPT_COUNT) throw error;
      await startOperation(attempt + 1);
    }
  };

  const configureOperation = async operation => {
    configured.operation = null;
    if (operation.search) await commands.configureSearch(operation.search);
    else await commands.configureInventory();
    configured.operation = operation;
  };

  const applyRequest = async () => {
    const { powerDbm, operation } = requested;
    const hasPower = powerDbm === configured.powerDbm;
    if (runningOperation) {
      if (hasPower && !isInterrupted && isSameOperation(operation, runningOperation)) return;
      await stopOperation();
    }
    if (!hasPower) {
      configured.powerDbm = null;
      await commands.setPower(powerDbm);
      configured.powerDbm = powerDbm;
    }

    const isStillRequested = () => operation && isSameOperation(operation, requested.operation);
    if (isStillRequested() && !isSameOperation(operation, configured.operation)) {
      await configureOperation(operation);
    }
    if (isStillRequested()) await startOperation();
  };

  /** @param {{ powerDbm?: number, operation?: ?Operation }} changes */
  const requestState = changes => {
    Object.assign(requested, changes);
    return mutex.runExclusive(() =>
      applyRequest().catch(error => {
        requested.operation = null;
        throw error;
      })
    );
  };

  return {
    requestState,
    /** Changes only while no operation runs, so it is the power of each read that arrives. */
    getPowerDbm: () => configured.powerDbm,
    getRequestedOperation: () => requested.operation,
    /** Is set from the reply to a start until the reply to a stop. */
    getRunningOperation: () => runningOperation,
    /** Records that the module may have stopped by itself, so that the next request restarts it. */
    markInterrupted: () => {
      isInterrupted = true;
    },
  };
};
