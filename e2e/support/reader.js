import { getButton, getText, pressButton } from './app';

const READER_NAME_PATTERNS = { cs108: /^CS108Reader/, cs710s: /^CS710Sreader/ };
// The driver waits 3 s after it powers the RFID module on.
const CONNECT_TIMEOUT_MS = 30000;

/** Calls a control of dev/reader's simulation, such as `injectFault`, and returns its result. */
export const callSimulation = (page, methodName, ...methodArguments) =>
  page.evaluate(
    ([name, parameters]) => window.standIns.reader[name](...parameters),
    [methodName, methodArguments]
  );

export const getNearbyReader = (page, model = 'cs108') =>
  getButton(page, READER_NAME_PATTERNS[model]);

export const waitUntilConnected = page =>
  getText(page, /^Connected$/).waitFor({ timeout: CONNECT_TIMEOUT_MS });

/** Connects from a screen that shows "Connect reader", and returns to that screen. */
export const connectReader = async (page, model = 'cs108') => {
  await getButton(page, 'Connect reader').first().click();
  await getNearbyReader(page, model).click();
  await waitUntilConnected(page);
  await pressButton(page, 'Done');
};

/** Replaces the simulated shop with `tags`: EPCs or `{ epc, rssi }`. `null` restores the shop. */
export const setTagsInRange = (page, tags) => callSimulation(page, 'setTagsInRange', tags);

export const setReadRate = (page, readsPerSecond) =>
  callSimulation(page, 'setReadRate', readsPerSecond);

/** Sets the signal of whichever tag Find looks for. With `null`, it answers only if in range. */
export const setTargetRssi = (page, rssi) => callSimulation(page, 'setTargetRssi', rssi);

export const switchReaderOff = page => callSimulation(page, 'setSwitchedOn', false);

export const switchReaderOn = page => callSimulation(page, 'setSwitchedOn', true);

export const pressTrigger = page => callSimulation(page, 'setTriggerPressed', true);

export const releaseTrigger = page => callSimulation(page, 'setTriggerPressed', false);
