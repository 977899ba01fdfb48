import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { FAULT } from '../../../../dev/reader';
import { buildEpc } from '../../../../dev/testing/builders';
import { connectSimulatedReader } from '../../../../dev/testing/simulatedReader';
import { createTestStore } from '../../../../dev/testing/testStore';
import { createKeepAwake } from '../../../../dev/browser/standIns/feedback';
import { watchReader } from '../../../actions/readerActions';
import { ServicesContext } from '../../../hooks';
import { useTagSearch } from './useTagSearch';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

let simulation;
let services;
let hook;

// React applies state only at the end of `act`, so time advances in short steps.
const advanceTime = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
};

beforeEach(async () => {
  jest.useFakeTimers();
  const connected = await connectSimulatedReader('cs108');
  ({ simulation } = connected);
  simulation.setTargetRssi(-47);
  const app = await createTestStore({ reader: connected.reader, keepAwake: createKeepAwake() });
  ({ services } = app);
  app.store.dispatch(watchReader());
  hook = renderHook(() => useTagSearch({ epc: buildEpc(1), powerDbm: 20, isEnabled: true }), {
    wrapper: ({ children }) => (
      <Provider store={app.store}>
        <ServicesContext value={services}>
          <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
        </ServicesContext>
      </Provider>
    ),
  });
  await advanceTime(2000);
});

it("reports the target's signal", () => {
  expect(hook.result.current.rssi).toBe(-47);
});

it('has no signal while only other tags answer', async () => {
  simulation.injectFault(FAULT.OTHER_EPC_DURING_SEARCH, Infinity);

  await advanceTime(2000);

  expect(hook.result.current.rssi).toBeNull();
});

it('keeps the screen awake while it searches', () => {
  expect(services.keepAwake.isActive()).toBe(true);
});

it.each([
  ['the page closes', () => hook.unmount()],
  ['the app goes to the background', () => act(() => services.appState.emitChange(false))],
])('stops the reader and lets the screen sleep when %s', async (_, leavePage) => {
  leavePage();

  await advanceTime(500);

  expect([simulation.isReading(), services.keepAwake.isActive()]).toEqual([false, false]);
});

it('stops with the error of a reader fault', async () => {
  simulation.injectFault(FAULT.ANTENNA_ERROR);

  await advanceTime(500);

  expect(hook.result.current).toMatchObject({
    isSearching: false,
    error: { code: 'reader_antenna_fault' },
  });
});

it('searches again after a restart', async () => {
  simulation.injectFault(FAULT.ANTENNA_ERROR);
  await advanceTime(500);

  act(() => hook.result.current.restart());
  await advanceTime(1000);

  expect(hook.result.current.rssi).toBe(-47);
});
