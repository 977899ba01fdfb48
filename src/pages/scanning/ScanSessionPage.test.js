import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { EPC_A } from '../../../dev/testing/auditItems';
import {
  expectCounts,
  finishCheck,
  openEditableResults,
  openHome,
  openHomeWithPausedCheck,
} from '../../../dev/testing/checkScreens';
import { openTab, pressButton, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { createFaultError } from '../../bluetooth/errors';
import { selectEntitlement } from '../../selectors/subscriptionSelectors';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const startCheck = async () => {
  await pressButton(/^Gold showroom/);
  await pressButton(/^Start check/);
};

beforeEach(async () => {
  fixture = await createScanStore();
});

it('leaves nothing to resume after an untouched check', async () => {
  await openHome(fixture);
  await startCheck();

  await pressButton('Back');

  expect(fixture.store.getState().scanSessions).toEqual({});
});

it('does not return to the outdated results after a recount', async () => {
  await openEditableResults(fixture, [EPC_A]);
  await pressButton('Recount the 2 missing');
  await finishCheck();

  await pressButton('Back');

  expect(screen.getByText('Stock lists')).toBeOnTheScreen();
});

it('asks for the last shelf again after a kill', async () => {
  await fixture.scanTags([EPC_A]);
  const storage = createMemoryStorage(fixture.storage.getEntries());
  await openHome(await createScanStore({ storage }));

  await pressButton('Resume');

  expect(screen.getByText('Sweep the last shelf again')).toBeOnTheScreen();
});

describe('with a read that could not be saved', () => {
  beforeEach(async () => {
    await fixture.scanTags([EPC_A]);
    fixture.storage.failWrites();
    await fixture.scanner.pause();
    await openHome(fixture);
  });

  it('warns on Home', () => {
    expect(screen.getByText('1 tag not saved')).toBeOnTheScreen();
  });

  it('does not say at sign-out that nothing is deleted', async () => {
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/reads that are not saved are lost/)).toBeOnTheScreen();
  });
});

describe('with a paused check', () => {
  beforeEach(() => openHomeWithPausedCheck(fixture, [EPC_A]));

  it('offers to resume it instead of a second check', async () => {
    await startCheck();

    await pressButton('Resume that check');

    expectCounts({ Matched: 1, Missing: 2 });
  });

  it('can replace it with a second check', async () => {
    await startCheck();

    await pressButton('Discard it and start this one');
    await pressButton('Discard check');

    expectCounts({ Matched: 0, Missing: 3 });
  });

  it('leads to a new check after 24 hours', async () => {
    const { clock } = fixture;
    await runAndSettle(() => clock.setTime(clock.time + 2 * millisecondsInDay));

    await pressButton('New check');
    await pressButton('Discard check');

    expectCounts({ Matched: 0, Missing: 3 });
  });

  it('removes it from Home when it is discarded', async () => {
    await pressButton('Resume');

    await pressButton('Discard this check');
    await pressButton('Discard check');

    expect(screen.getByText('Stock lists')).toBeOnTheScreen();
    expect(screen.queryByText('Resume')).toBeNull();
  });

  it('can retry Finish after a failed write', async () => {
    await pressButton('Resume');
    fixture.storage.failWrites();
    await finishCheck();

    fixture.storage.clearFaults();
    await pressButton('Try again');

    expect(screen.getByLabelText('1 of 3 found')).toBeOnTheScreen();
  });
});

describe('while scanning', () => {
  const endSubscription = () =>
    runAndSettle(() =>
      fixture.clock.setTime(selectEntitlement(fixture.store.getState()).accessUntil)
    );

  beforeEach(async () => {
    await openHomeWithPausedCheck(fixture, [EPC_A]);
    await pressButton('Resume');
    await pressButton('Start');
  });

  it('pauses when the screen closes', async () => {
    await pressButton('Back');

    expect(fixture.scanner.getSnapshot().session.status).toBe('paused');
  });

  it("shows the code of a reader's fault", async () => {
    await runAndSettle(() => fixture.reader.emit('fault', createFaultError(0x0302)));

    expect(screen.getByText(/stopped with fault 0302/)).toBeOnTheScreen();
  });

  it('pauses when the subscription ends', async () => {
    await endSubscription();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('can finish after the subscription has ended', async () => {
    await endSubscription();

    await finishCheck();

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
  });
});
