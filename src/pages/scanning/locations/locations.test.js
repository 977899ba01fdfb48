import { screen } from '@testing-library/react-native';

import { buildItem, buildReminder } from '../../../../dev/testing/builders';
import { expectCounts, expectRows, openHome } from '../../../../dev/testing/checkScreens';
import {
  enterText,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../dev/testing/renderApp';
import { createScanStore } from '../../../../dev/testing/scanStore';
import { createTestStore } from '../../../../dev/testing/testStore';
import { STRAY_RSSI, TRAY_1_EPCS, TRAY_2_EPCS, TRAY_ITEMS } from '../../../../dev/testing/trays';
import { byLocationChanged } from '../../../reducers/listSettingsReducer';
import { selectIsByLocation } from '../../../selectors/settingsSelectors';

const SWITCH_LABEL = 'Count location by location';

jest.useFakeTimers({ advanceTimers: true });

const openList = async (items = TRAY_ITEMS) => {
  const fixture = await createScanStore({ items });
  await openHome(fixture);
  await pressButton(/^Gold showroom/);
  return fixture;
};

const startScanning = async () => {
  const { reader } = await openList();
  await pressControl('switch', SWITCH_LABEL);
  await pressButton(/^Start check/);
  await pressButton('Start');
  return (epcs, rssi) => runAndSettle(() => reader.emitTags(epcs, rssi));
};

const expectLocation = name =>
  expect(screen.getByLabelText(`${name}, choose another location`)).toBeOnTheScreen();

const expectItemRows = patterns => expectRows(patterns, 'location-item-row');

describe('the switch', () => {
  it('is absent for a list without locations', async () => {
    await openList([buildItem({ location: null })]);

    expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
  });

  it('is off at first', async () => {
    await openList();

    await pressButton(/^Start check/);

    expect(screen.getByText('of 9 found')).toBeOnTheScreen();
  });

  it('is remembered at the next launch', async () => {
    const { store, persistor, services } = await createTestStore();
    store.dispatch(byLocationChanged({ listId: 'list-1', isByLocation: true }));
    await persistor.flush();

    const relaunched = await createTestStore({ storage: services.storage });

    expect(selectIsByLocation(relaunched.store.getState(), 'list-1')).toBe(true);
  });

  it('applies to the check that a reminder starts', async () => {
    const fixture = await createScanStore({ items: TRAY_ITEMS });
    const listId = fixture.list.id;
    fixture.store.dispatch(byLocationChanged({ listId, isByLocation: true }));
    await fixture.database.saveReminder(buildReminder({ listId }));
    await openHome(fixture);

    await pressButton(/^Start/);

    expectLocation('Tray 1');
  });
});

it('shows what is left in the current location', async () => {
  const readTags = await startScanning();

  await readTags(TRAY_1_EPCS.slice(1));

  expect(screen.getByLabelText('2 of 3 found')).toBeOnTheScreen();
  expectItemRows([/RG-1003.*Not read yet/]);
});

it('keeps the last tags one press away', async () => {
  const readTags = await startScanning();
  await readTags(TRAY_1_EPCS.slice(0, 1));

  await pressButton('Last tags');

  expect(screen.getByText('RG-1003')).toBeOnTheScreen();
});

it('moves on with one press for each location, and ends with Finish', async () => {
  await startScanning();

  await pressButton('Next: Tray 2');
  await pressButton('Next: Tray 10');

  expectLocation('Tray 10');
  expect(screen.queryByLabelText(/^Next/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('warns at Finish of a location that only stray reads have reached', async () => {
  const readTags = await startScanning();
  await readTags(TRAY_2_EPCS, STRAY_RSSI);

  await pressButton('Finish');

  expect(screen.getByText('2 locations have no reads')).toBeOnTheScreen();
});

describe('the picker', () => {
  it('finds a location by its name', async () => {
    await startScanning();
    await pressButton(/choose another location/);

    await enterText('Search', '10');

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await pressControl('radio', /^Tray 10/);
    expectLocation('Tray 10');
  });

  it('clears a location, and returns to it', async () => {
    const readTags = await startScanning();
    await readTags(TRAY_1_EPCS);
    await pressButton('Next: Tray 2');
    await readTags(TRAY_2_EPCS);
    await pressButton(/choose another location/);

    await pressButton('Count Tray 1 again');
    await pressButton('Clear its reads');

    expectLocation('Tray 1');
    expectCounts({ Matched: 3, Missing: 6 });
  });
});
