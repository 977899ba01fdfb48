import { BATTERY_MILLIVOLTS, FAULT, SIMULATED_DEVICES } from '../../dev/reader';
import {
  advanceUntilSettled,
  connectSimulatedReader,
  createSimulatedReader,
  recordEvents,
} from '../../dev/testing/simulatedReader';
import { CANCELLED_CODE } from '../tasks';
import { Reader } from './Reader';
import { READER_ERROR } from './errors';

const { cs108, cs710s } = SIMULATED_DEVICES;

const getErrorCode = promise => advanceUntilSettled(promise.catch(error => error.code));

beforeEach(() => jest.useFakeTimers());

it('creates no BLE manager before a scan or a connection', async () => {
  const createBleManager = jest.fn();
  const reader = new Reader({ createBleManager });

  reader.onTag(() => {});
  await Promise.all([reader.setPower(10), reader.stopInventory(), reader.disconnect()]);

  expect(createBleManager).not.toHaveBeenCalled();
});

it.each([4, 31, NaN])('refuses a power of %d dBm', async powerDbm => {
  const { reader } = createSimulatedReader();

  await expect(reader.setPower(powerDbm)).rejects.toThrow(`received ${powerDbm}`);
});

describe('connect', () => {
  it.each([
    ['cs108', { modelName: 'CS108', firmwareVersion: '2.6.45', variant: '-7' }],
    ['cs710s', { modelName: 'CS710S', firmwareVersion: '2.1.2', regionCode: 1 }],
  ])('identifies a %s', async (modelId, expectedDetails) => {
    const { reader } = await connectSimulatedReader(modelId);

    expect(reader.getDetails()).toMatchObject(expectedDetails);
  });

  it.each([cs108, cs710s])('continues when $name does not answer the power off', async ({ id }) => {
    const { simulation, reader } = createSimulatedReader();
    simulation.injectFault(FAULT.UNANSWERED_POWER_OFF);

    await advanceUntilSettled(reader.connect(id));

    expect(await reader.waitForConnection()).toBe(true);
  });

  it.each([
    [READER_ERROR.FIRMWARE_OUTDATED, cs108, { firmwareVersion: '2.6.9' }],
    [READER_ERROR.MTU_TOO_SMALL, cs710s, { maxMtu: 55 }],
  ])('closes the link after %s', async (expectedCode, device, simulationOptions) => {
    const { simulation, reader } = createSimulatedReader(simulationOptions);

    expect(await getErrorCode(reader.connect(device.id))).toBe(expectedCode);
    expect(simulation.isConnected()).toBe(false);
  });

  it('fails when the reader is switched off during the initialization', async () => {
    const { simulation, reader } = createSimulatedReader();
    setTimeout(() => simulation.setSwitchedOn(false), 1000);

    expect(await getErrorCode(reader.connect(cs108.id))).toBe(READER_ERROR.CONNECTION_FAILED);
  });

  it.each([50, 1000])('leaves no link open when cancelled after %d ms', async delayMs => {
    const { simulation, reader } = createSimulatedReader();
    setTimeout(() => reader.disconnect(), delayMs);

    expect(await getErrorCode(reader.connect(cs108.id))).toBe(CANCELLED_CODE);
    expect(simulation.isConnected()).toBe(false);
  });

  it('replaces the current connection', async () => {
    const { reader } = await connectSimulatedReader('cs108');

    await advanceUntilSettled(reader.connect(cs710s.id));

    expect(reader.getDetails().modelName).toBe('CS710S');
  });

  it.each([cs108, cs710s])('restores the power of $name after a power cycle', async ({ id }) => {
    const { simulation, reader } = createSimulatedReader();
    await advanceUntilSettled(reader.connect(id).then(() => reader.setPower(12)));
    simulation.setSwitchedOn(false);
    simulation.setSwitchedOn(true);

    await advanceUntilSettled(reader.connect(id));

    expect(simulation.getPowerDbm()).toBe(12);
  });
});

describe('onDisconnect', () => {
  it.each([
    ['the reader is switched off', ({ simulation }) => simulation.setSwitchedOn(false), false],
    [
      'Bluetooth is switched off',
      ({ simulation }) => simulation.setBluetoothState('PoweredOff'),
      false,
    ],
    ['the app disconnects', ({ reader }) => reader.disconnect(), true],
  ])('fires once when %s', async (_, endConnection, isExpected) => {
    const { simulation, reader } = await connectSimulatedReader('cs108');
    const disconnections = recordEvents(reader.onDisconnect);

    endConnection({ simulation, reader });
    await jest.advanceTimersByTimeAsync(1000);

    expect(disconnections).toEqual([{ isExpected }]);
  });

  it('leaves no timer running', async () => {
    const { reader } = await connectSimulatedReader('cs108');
    await advanceUntilSettled(reader.startInventory());

    await advanceUntilSettled(reader.disconnect());

    expect(jest.getTimerCount()).toBe(0);
  });
});

it('polls the battery during an inventory', async () => {
  const { simulation, reader } = await connectSimulatedReader('cs108');
  const percents = recordEvents(reader.onBatteryChange);
  await advanceUntilSettled(reader.startInventory());

  simulation.setBatteryMillivolts(BATTERY_MILLIVOLTS.LOW);
  await jest.advanceTimersByTimeAsync(5000);

  expect(percents).toEqual([9]);
});
