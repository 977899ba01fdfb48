import { SIMULATED_DEVICES } from '../../dev/reader';
import { advanceUntilSettled, createSimulatedReader } from '../../dev/testing/simulatedReader';
import { CANCELLED_CODE } from '../tasks';
import { READER_ERROR } from './errors';

let simulation;
let reader;

const scanReaders = async signal => {
  const readersById = new Map();
  const onReader = nearbyReader => readersById.set(nearbyReader.id, nearbyReader);
  await advanceUntilSettled(reader.scan({ onReader, signal }));
  return [...readersById.values()];
};

const scanAndCancel = async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);
  await expect(scanReaders(controller.signal)).rejects.toMatchObject({ code: CANCELLED_CODE });
};

beforeEach(() => {
  jest.useFakeTimers();
  ({ simulation, reader } = createSimulatedReader());
});

it('lists each reader with the model of its service UUID', async () => {
  const { cs108, cs710s } = SIMULATED_DEVICES;

  expect(await scanReaders()).toEqual([
    { id: cs108.id, name: cs108.name, rssi: cs108.rssi, modelName: 'CS108' },
    { id: cs710s.id, name: cs710s.name, rssi: cs710s.rssi, modelName: 'CS710S' },
  ]);
});

it('waits for a new manager to leave the Unknown state', async () => {
  simulation.setBluetoothState('Unknown');
  setTimeout(() => simulation.setBluetoothState('PoweredOn'), 300);

  expect(await scanReaders()).toHaveLength(2);
});

it.each([
  ['PoweredOff', READER_ERROR.BLUETOOTH_OFF],
  ['Resetting', READER_ERROR.BLUETOOTH_OFF],
  ['Unauthorized', READER_ERROR.PERMISSION_DENIED],
  ['Unsupported', READER_ERROR.BLUETOOTH_UNSUPPORTED],
])('rejects in the Bluetooth state %s', async (state, code) => {
  simulation.setBluetoothState(state);

  await expect(scanReaders()).rejects.toMatchObject({ code });
});

it('rejects when location services are off', async () => {
  simulation.setLocationOn(false);

  await expect(scanReaders()).rejects.toMatchObject({ code: READER_ERROR.LOCATION_OFF });
});

it('rejects when Bluetooth is switched off during the scan', async () => {
  setTimeout(() => simulation.setBluetoothState('PoweredOff'), 1000);

  await expect(scanReaders()).rejects.toMatchObject({ code: READER_ERROR.BLUETOOTH_OFF });
});

it('stops the radio scan when cancelled', async () => {
  await scanAndCancel();

  expect(jest.getTimerCount()).toBe(0);
});

it('delays a sixth scan until Android accepts it', async () => {
  for (let scanCount = 0; scanCount < 5; scanCount += 1) await scanAndCancel();

  expect(await scanReaders()).toHaveLength(2);
});
