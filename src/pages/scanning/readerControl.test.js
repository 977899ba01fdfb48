import { fireEvent, screen } from '@testing-library/react-native';

import { FAULT, SIMULATED_DEVICES } from '../../../dev/reader';
import { EPC_A, EPC_B, EPC_C } from '../../../dev/testing/auditItems';
import { openHome } from '../../../dev/testing/checkScreens';
import { openTab, pressButton, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { advanceUntilSettled, createSimulatedReader } from '../../../dev/testing/simulatedReader';
import { connectReader } from '../../actions/readerActions';
import { selectPowerDbm } from '../../selectors/readerSelectors';
import { selectEntitlement } from '../../selectors/subscriptionSelectors';

jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());

const RECONNECT_DURATION_MS = 8000;

let fixture;
let simulation;

const setTriggerPressed = isPressed => runAndSettle(() => simulation.setTriggerPressed(isPressed));
const setSwitchedOn = isOn => runAndSettle(() => simulation.setSwitchedOn(isOn));
const reportReads = epcs =>
  runAndSettle(() => simulation.reportReads(epcs.map(epc => ({ epc, rssi: -50 }))));

const waitForReconnection = () =>
  runAndSettle(() => jest.advanceTimersByTimeAsync(RECONNECT_DURATION_MS));

const openFindItem = async () => {
  await pressButton(/^Missing: /);
  const [button] = screen.getAllByRole('button', { name: 'Find item' });
  await runAndSettle(() => fireEvent.press(button));
};

beforeEach(async () => {
  const simulated = createSimulatedReader();
  ({ simulation } = simulated);
  simulation.setTagsInRange([]);
  fixture = await createScanStore({ reader: simulated.reader });
  await advanceUntilSettled(fixture.store.dispatch(connectReader(SIMULATED_DEVICES.cs710s)));
  await openHome(fixture);
  await pressButton(/^Gold showroom/);
  await pressButton(/^Start check/);
});

describe('the trigger', () => {
  it('reads while it is held after Start', async () => {
    await pressButton('Start');

    await setTriggerPressed(true);

    expect(simulation.isReading()).toBe(true);
  });

  it.each([
    [true, 'is still held'],
    [false, 'was released'],
  ])('leaves reading %s after a reconnection if it %s', async isHeld => {
    await setTriggerPressed(true);
    await setSwitchedOn(false);

    await setTriggerPressed(isHeld);
    await setSwitchedOn(true);
    await waitForReconnection();

    expect([simulation.isConnected(), simulation.isReading()]).toEqual([true, isHeld]);
  });

  it.each(['Finish', 'Discard this check', 'Power 20 dBm'])(
    'does nothing behind the sheet of %s',
    async name => {
      await pressButton(name);

      await setTriggerPressed(true);

      expect(simulation.isReading()).toBe(false);
    }
  );

  it('does nothing while the app is in the background', async () => {
    await runAndSettle(() => fixture.appState.emitChange(false));

    await setTriggerPressed(true);

    expect(simulation.isReading()).toBe(false);
  });

  it('does not leave the reader running when it is released behind a sheet', async () => {
    await setTriggerPressed(true);
    await pressButton('Power 20 dBm');

    await setTriggerPressed(false);

    expect(simulation.isReading()).toBe(false);
  });
});

it('keeps reading after Start while the power sheet is open', async () => {
  await pressButton('Start');

  await pressButton('Power 20 dBm');

  expect(simulation.isReading()).toBe(true);
});

describe("Find's power", () => {
  beforeEach(async () => {
    await openFindItem();
    await pressButton('Power 20 dBm');
    await openTab('One tray');
    await pressButton('Done');
  });

  it('applies to the search and is not stored', () => {
    expect([simulation.getPowerDbm(), selectPowerDbm(fixture.store.getState())]).toEqual([10, 20]);
  });

  it('stays for the next item', async () => {
    await pressButton('Next');

    expect(simulation.getPowerDbm()).toBe(10);
  });

  it('does not apply to the sweep that follows', async () => {
    await pressButton('Back');

    await pressButton('Start');

    expect(simulation.getPowerDbm()).toBe(20);
  });

  it('gives way to a power that is set on the Reader page, which outlasts Find', async () => {
    await pressButton(/^Reader/);
    await openTab('Whole room');
    await pressButton('Done');
    const searchPowerDbm = simulation.getPowerDbm();

    await pressButton('Back');
    await pressButton('Start');

    expect([searchPowerDbm, simulation.getPowerDbm()]).toEqual([30, 30]);
  });
});

it('does not search in Find item without a subscription', async () => {
  const { accessUntil } = selectEntitlement(fixture.store.getState());
  await runAndSettle(() => fixture.clock.setTime(accessUntil));

  await openFindItem();

  expect(simulation.isReading()).toBe(false);
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

describe('the banner of a reader fault', () => {
  const FAULT_PATTERN = /too close to metal/;

  beforeEach(async () => {
    await pressButton('Start');
    await runAndSettle(() => simulation.injectFault(FAULT.ANTENNA_ERROR));
    screen.getByText(FAULT_PATTERN);
  });

  it('ends when the reader is switched off and on', async () => {
    await setSwitchedOn(false);
    await setSwitchedOn(true);
    await waitForReconnection();

    expect(screen.queryByText(FAULT_PATTERN)).toBeNull();
  });

  it('ends on the Reader page too when reading starts again', async () => {
    await pressButton('Start');

    await pressButton(/^Reader/);

    expect(screen.queryByText(FAULT_PATTERN)).toBeNull();
  });

  it('ends when a search works', async () => {
    await openFindItem();

    await pressButton('Back');

    expect(screen.queryByText(FAULT_PATTERN)).toBeNull();
  });
});

it('resumes a search that a fault stopped when the reader is switched off and on', async () => {
  await openFindItem();
  await runAndSettle(() => simulation.injectFault(FAULT.ANTENNA_ERROR));

  await setSwitchedOn(false);
  await setSwitchedOn(true);
  await waitForReconnection();

  expect(simulation.isReading()).toBe(true);
});

describe('the reconnect sheet', () => {
  beforeEach(async () => {
    await pressButton('Start');
    await reportReads([EPC_A]);
  });

  it('says that the tags are saved when they are', async () => {
    await setSwitchedOn(false);

    expect(screen.getByText(/1 tag is saved/)).toBeOnTheScreen();
  });

  it('gives the number of tags that a full phone could not save', async () => {
    fixture.storage.failWrites();
    await reportReads([EPC_B, EPC_C]);

    await setSwitchedOn(false);

    expect(screen.queryByText(/(is|are) saved/)).toBeNull();
    expect(screen.getByText('2 tags not saved')).toBeOnTheScreen();
  });

  it("names the phone's Bluetooth, and not the reader, while it is off", async () => {
    await runAndSettle(() => simulation.setBluetoothState('PoweredOff'));

    expect(screen.queryByText(/Switch the reader on/)).toBeNull();
    expect(screen.getByText(/Switch on the phone's Bluetooth/)).toBeOnTheScreen();
  });

  it("stops naming the phone's Bluetooth when it is on again", async () => {
    await runAndSettle(() => simulation.setBluetoothState('PoweredOff'));
    await waitForReconnection();

    await runAndSettle(() => simulation.setBluetoothState('PoweredOn'));

    expect(screen.queryByText(/Switch on the phone's Bluetooth/)).toBeNull();
  });
});
