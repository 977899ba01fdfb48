import { createBatteryMonitor } from './battery';
import { createCommandQueue } from './commandQueue';
import { createFaultError } from './errors';
import { EVENT } from './frames';
import { MESSAGE } from './messages';
import { createOperationController } from './operations';
import { createTriggerFilter } from './trigger';
import { createUplinkDecoder } from './uplinkDecoder';

const POWER_ON_DELAY_MS = 3000;
const BATTERY_POLL_INTERVAL_MS = 5000;

export const ignoreError = () => {};

/**
 * Initializes the reader at the other end of `link`, and emits `events` until `signal` aborts.
 * It calls `onUnresponsive` when the reader cannot be stopped.
 */
export const openConnection = async (link, { events, signal, onUnresponsive }) => {
  const { model } = link;
  const queue = createCommandQueue({ writeFrame: link.writeFrame, signal });
  const commands = model.createCommands(queue);

  const sendEvent = async (event, attemptCount) =>
    (await queue.sendCommand({ event, attemptCount })).reply.value;

  // A reader does not always answer this event.
  const powerOff = () => sendEvent(EVENT.RFID_POWER_OFF, 1).catch(ignoreError);

  const operations = createOperationController(commands, {
    onStopFailure: () => powerOff().then(onUnresponsive),
  });

  /** A failure leaves no operation running, so it is also emitted for callers that rely on one. */
  const requestState = changes =>
    operations.requestState(changes).catch(error => {
      if (!signal.aborted) events.fault.emit(error);
      throw error;
    });

  const reportFault = error => {
    operations.markInterrupted();
    requestState({ operation: null }).catch(ignoreError);
    events.fault.emit(error);
  };

  const restartIfRequested = () => {
    operations.markInterrupted();
    requestState({}).catch(ignoreError);
  };

  const trigger = createTriggerFilter({
    queryIsPressed: async () => (await sendEvent(EVENT.TRIGGER_STATE)) === 1,
    onChange: isPressed => events.triggerChange.emit(isPressed),
  });

  const handleVoltage = createBatteryMonitor({
    onChange: percent => events.batteryChange.emit(percent),
    onFault: reportFault,
  });

  // One attempt, so that a lost answer does not delay a stop. The next poll is its retry.
  const pollBattery = () =>
    sendEvent(EVENT.BATTERY_VOLTAGE, 1).then(
      millivolts => handleVoltage(millivolts, operations.getRunningOperation() !== null),
      ignoreError
    );

  const handleTag = read => {
    const operation = operations.getRunningOperation();
    if (operation === null) return;
    if (operation.search === null) events.tag.emit(read);
    // The reader's Select filter also lets other tags through.
    else if (operation.search.isTarget(read.epc)) events.searchRead.emit(read);
  };

  const handleOperationEnd = status => {
    if (status !== 0 && operations.getRequestedOperation()) {
      reportFault(createFaultError(status, model.errorCodeByStatus[status]));
    } else if (operations.getRunningOperation()) {
      restartIfRequested();
    }
  };

  const handleMessage = message => {
    queue.handleMessage(message);
    if (message.type === MESSAGE.TRIGGER) {
      if (message.isPressed) trigger.handlePress();
      // The reader aborts its operation at a release, including one that the filter ignores.
      else trigger.handleRelease().then(restartIfRequested);
    } else if (message.type === MESSAGE.OPERATION_END) {
      handleOperationEnd(message.status);
    }
  };

  const decoder = createUplinkDecoder(model, { onTag: handleTag, onMessage: handleMessage });
  let batteryTimer = null;
  signal.addEventListener('abort', () => {
    decoder.stop();
    clearInterval(batteryTimer);
  });
  link.monitorNotifications(decoder.pushNotification);

  await powerOff();
  await sendEvent(EVENT.RFID_POWER_ON);
  await queue.waitForDelay(POWER_ON_DELAY_MS);
  const details = await commands.initialize();
  await pollBattery();
  await trigger.readInitialState();
  if (!signal.aborted) batteryTimer = setInterval(pollBattery, BATTERY_POLL_INTERVAL_MS);

  return {
    requestState,
    getPowerDbm: operations.getPowerDbm,
    isTriggerPressed: trigger.isPressed,
    getDetails: () => ({ modelName: model.name, ...details, ...decoder.getStatistics() }),
  };
};
