import { BATTERY_MILLIVOLTS, createReaderSimulation, SIMULATED_DEVICES } from '../../dev/reader';
import { advanceUntilSettled } from '../../dev/testing/simulatedReader';
import { createTestStore } from '../../dev/testing/testStore';
import { Reader, READER_ERROR } from '../bluetooth';
import { selectIsBatteryLow, selectReaderState } from '../selectors/readerSelectors';
import {
  changeReaderPower,
  connectLastReader,
  connectReader,
  disconnectReader,
  reconnectReader,
  watchReader,
} from './readerActions';

const launchApp = async ({ permission = 'granted', ...overrides } = {}) => {
  const simulation = createReaderSimulation();
  const createBleManager = jest.fn(simulation.createBleManager);
  const permissions = {
    checkBluetooth: async () => permission,
    requestBluetooth: jest.fn(async () => permission),
  };
  const { store, services } = await createTestStore({
    permissions,
    reader: new Reader({ createBleManager }),
    ...overrides,
  });
  return {
    simulation,
    createBleManager,
    services,
    store,
    stopWatcher: store.dispatch(watchReader()),
    runThunk: thunk => advanceUntilSettled(store.dispatch(thunk)),
    getReaderState: () => selectReaderState(store.getState()),
  };
};

const launchConnectedApp = async () => {
  const app = await launchApp();
  await app.runThunk(connectReader(SIMULATED_DEVICES.cs108));
  await app.runThunk(changeReaderPower(12));
  return app;
};

const relaunchApp = async options => {
  const { services } = await launchConnectedApp();
  return launchApp({ storage: services.storage, ...options });
};

beforeEach(() => jest.useFakeTimers());

it('marks a low battery', async () => {
  const { simulation, store } = await launchConnectedApp();

  simulation.setBatteryMillivolts(BATTERY_MILLIVOLTS.LOW);
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectIsBatteryLow(store.getState())).toBe(true);
});

it.each([
  ['the user disconnects', ({ store }) => store.dispatch(disconnectReader())],
  ['the user signs out', ({ stopWatcher }) => stopWatcher()],
])('stays disconnected after %s', async (_, endConnection) => {
  const app = await launchConnectedApp();

  endConnection(app);
  await jest.advanceTimersByTimeAsync(10000);

  expect(app.simulation.isConnected()).toBe(false);
});

describe('connectLastReader', () => {
  it('connects the remembered reader at its remembered power after a relaunch', async () => {
    const { simulation, runThunk } = await relaunchApp();

    expect(await runThunk(connectLastReader())).toBe(true);
    expect(simulation.getPowerDbm()).toBe(12);
  });

  it.each([
    ['no reader was ever connected', () => launchApp()],
    ['the permission was withdrawn', () => relaunchApp({ permission: 'denied' })],
  ])('causes no prompt when %s', async (_, launch) => {
    const { createBleManager, services, runThunk } = await launch();

    expect(await runThunk(connectLastReader())).toBe(false);
    expect(services.permissions.requestBluetooth).not.toHaveBeenCalled();
    expect(createBleManager).not.toHaveBeenCalled();
  });

  it('joins an attempt that is in progress', async () => {
    const { store } = await relaunchApp();

    const results = Promise.all([
      store.dispatch(connectLastReader()),
      store.dispatch(connectLastReader()),
    ]);

    expect(await advanceUntilSettled(results)).toEqual([true, true]);
  });
});

describe('after a lost link', () => {
  let app;

  beforeEach(async () => {
    app = await launchConnectedApp();
  });

  it('makes three attempts, 2 s after each failure', async () => {
    const attemptTimes = [];
    const lostAt = Date.now();
    jest
      .spyOn(app.simulation.createBleManager(), 'connectToDevice')
      .mockImplementation(async () => {
        attemptTimes.push(Date.now() - lostAt);
        throw new Error('Device connection failed');
      });

    app.simulation.setSwitchedOn(false);
    await jest.advanceTimersByTimeAsync(60000);

    expect(attemptTimes).toEqual([0, 2000, 4000]);
  });

  it('reconnects by itself when the reader returns between attempts', async () => {
    app.simulation.setSwitchedOn(false);
    setTimeout(() => app.simulation.setSwitchedOn(true), 3000);

    await jest.advanceTimersByTimeAsync(10000);

    expect(app.getReaderState()).toMatchObject({ isConnected: true, isLinkLost: false });
  });

  describe('and a battery swap of ten minutes', () => {
    beforeEach(async () => {
      app.simulation.setSwitchedOn(false);
      await jest.advanceTimersByTimeAsync(600000);
    });

    it('still prompts', () => {
      expect(app.getReaderState()).toMatchObject({
        isLinkLost: true,
        connectionError: { code: READER_ERROR.CONNECTION_FAILED },
      });
    });

    it('restores the power on Reconnect', async () => {
      app.simulation.setSwitchedOn(true);

      await app.runThunk(reconnectReader());

      expect(app.simulation.getPowerDbm()).toBe(12);
    });

    it('does not carry the prompt into a new check', async () => {
      await app.runThunk(connectLastReader());

      expect(app.getReaderState().isLinkLost).toBe(false);
    });
  });
});
