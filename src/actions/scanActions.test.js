import { EPC_A, EPC_B, EPC_C } from '../../dev/testing/auditItems';
import { createScanStore } from '../../dev/testing/scanStore';
import { TRAY_1_EPCS, TRAY_ITEMS } from '../../dev/testing/trays';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { settingsChanged } from '../reducers/settingsReducer';
import { selectEntitlement } from '../selectors/subscriptionSelectors';
import { startScan, watchScanTrigger } from './scanActions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('startScan', () => {
  it('does not start after the subscription has ended', async () => {
    const { clock, createSession, reader, store } = await createScanStore();
    await createSession();
    clock.time = selectEntitlement(store.getState()).accessUntil;

    await store.dispatch(startScan());

    expect(reader.startInventory).not.toHaveBeenCalled();
  });
});

describe('watchScanTrigger', () => {
  it.each([
    ['keeps scanning after a short pull', [100], true],
    ['pauses on a second pull', [100, 100], false],
    ['pauses when a held trigger is released', [2000], false],
    ['pauses when a hold that follows a short pull is released', [100, 2000], false],
  ])('%s', async (_, pullDurationsMs, isScanning) => {
    const { createSession, reader, scanner, store } = await createScanStore();
    await createSession();
    store.dispatch(watchScanTrigger());

    for (const durationMs of pullDurationsMs) {
      reader.emit('triggerChange', true);
      await jest.advanceTimersByTimeAsync(durationMs);
      reader.emit('triggerChange', false);
    }

    expect(reader.startInventory).toHaveBeenCalledTimes(1);
    expect(scanner.getSnapshot().session.status === SESSION_STATUS.SCANNING).toBe(isScanning);
  });
});

describe('watchScanSession', () => {
  it('keeps the screen awake while scanning', async () => {
    const { keepAwake, scanTags } = await createScanStore();

    await scanTags([EPC_A]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('lets the screen sleep on pause', async () => {
    const { keepAwake, scanner, scanTags } = await createScanStore();
    await scanTags([EPC_A]);

    await scanner.pause();

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['beeps once for a burst of new tags', true, [EPC_B, EPC_C], 1],
    ['is silent for a repeat read', true, [EPC_A], 0],
    ['is silent when muted', false, [EPC_B], 0],
  ])('%s', async (_, isScanSoundOn, epcs, beepCount) => {
    const { reader, scanTags, sound, store } = await createScanStore();
    await scanTags([EPC_A]);
    await jest.advanceTimersByTimeAsync(1000);
    sound.play.mockClear();
    store.dispatch(settingsChanged({ isScanSoundOn }));

    reader.emitTags(epcs);

    expect(sound.play).toHaveBeenCalledTimes(beepCount);
  });

  it.each([
    ['with its own sound and a vibration', true, [['complete']]],
    ['with only a vibration when muted', false, []],
  ])('marks a complete location %s', async (_, isScanSoundOn, expectedCalls) => {
    const { haptics, list, scanTags, sound, store } = await createScanStore({ items: TRAY_ITEMS });
    store.dispatch(settingsChanged({ isScanSoundOn }));

    await scanTags(TRAY_1_EPCS, { listId: list.id, filter: WHOLE_FILE_FILTER, isByLocation: true });

    expect(sound.play.mock.calls.filter(([name]) => name !== 'beep')).toEqual(expectedCalls);
    expect(haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('releases the sound when scanning stops', async () => {
    const { scanner, scanTags, sound } = await createScanStore();
    await scanTags([EPC_A]);

    await scanner.pause();

    expect(sound.release).toHaveBeenCalledTimes(1);
  });

  it('stores unsaved reads when the app returns to the foreground', async () => {
    const { appState, scanner, scanTags, storage } = await createScanStore();
    await scanTags([EPC_A]);
    storage.failWrites();
    await scanner.pause();
    storage.clearFaults();

    appState.emitChange(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(scanner.getSnapshot()).toMatchObject({ unsavedTagCount: 0, writeError: null });
  });

  it.each([
    ['the app enters the background', ({ appState }) => appState.emitChange(false)],
    ['the runtime stops', ({ stopWatcher }) => stopWatcher()],
  ])('pauses and stores the reads when %s', async (_, interrupt) => {
    const fixture = await createScanStore();
    await fixture.scanTags([EPC_A]);

    interrupt(fixture);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.database.getRecords(RECORD_TYPE.SCAN_SESSION)[0]).toMatchObject({
      status: SESSION_STATUS.PAUSED,
      counts: { matched: 1 },
    });
  });
});
