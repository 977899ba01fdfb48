import { screen } from '@testing-library/react-native';

import { buildActivityEvent, receiveEvents } from '../../../dev/testing/activityEvents';
import { buildItems } from '../../../dev/testing/builders';
import { expectCounts, expectRows, openHome } from '../../../dev/testing/checkScreens';
import { createListStateFixture } from '../../../dev/testing/listStates';
import { pressButton } from '../../../dev/testing/renderApp';
import { ACTIVITY_TYPE } from '../../domain/activity';

const ITEMS = buildItems(4, index => ({ location: index < 2 ? 'Tray 1' : 'Tray 2', value: '900' }));
const EPCS = ITEMS.map(({ epc }) => epc);

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const expectState = pattern => expect(screen.getByTestId('list-state')).toHaveTextContent(pattern);

const receiveHiddenLoss = type => {
  const { clock, database, list } = fixture;
  const fields = { type, listId: list.id, occurredAt: clock.time + 1, unexplainedCount: 1 };
  return receiveEvents(database, [buildActivityEvent(fields)]);
};

beforeEach(async () => {
  fixture = await createListStateFixture({ items: ITEMS });
});

it('says that a new list is not checked', async () => {
  await openHome(fixture);

  expectState(/Not checked yet/);
});

it('shows what is unexplained, when it was checked and its value', async () => {
  await fixture.runCheck(EPCS.slice(2));

  await openHome(fixture);

  expectState(/2 unexplained.*Checked today 9:01.*1,800/);
});

it('does not say "All found" while items are unchecked', async () => {
  await fixture.runCheck(EPCS.slice(0, 2), 'Tray 1');

  await openHome(fixture);

  expectState(/None missing.*2 items not checked yet/);
});

it('opens the check that has the loss', async () => {
  await fixture.runCheck([EPCS[0]], 'Tray 1');
  await fixture.runCheck(EPCS.slice(2), 'Tray 2');
  await openHome(fixture);

  await pressButton(/Checked today/);

  expectCounts({ Missing: 1 });
});

it('shows a manual find beside "All found", on the list and on its session', async () => {
  const sessionId = await fixture.runCheck(EPCS.slice(1));
  await fixture.resultRepository.markFound(sessionId, { epc: EPCS[0], rssi: null, readCount: 0 });

  await openHome(fixture);

  expectState(/All found.*1 found by hand/);
  expectRows([/All found.*1 found by hand|1 found by hand.*All found/], 'session-row');
});

describe('after the check that had a loss is deleted', () => {
  const NOTICE_PATTERN = /A check with unexplained items was deleted/;

  beforeEach(async () => {
    await fixture.runCheck(EPCS);
    await receiveHiddenLoss(ACTIVITY_TYPE.CHECK_DELETED);
  });

  it('does not say "All found"', async () => {
    await openHome(fixture);

    expectState(/None missing/);
  });

  it('links to Activity', async () => {
    await openHome(fixture);

    await pressButton(NOTICE_PATTERN);

    expect(screen.getByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
  });

  it('keeps the notice after a check of one tray', async () => {
    await fixture.runCheck(EPCS.slice(2), 'Tray 2');

    await openHome(fixture);

    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });

  it('ends the notice at the next whole-file check', async () => {
    await fixture.runCheck(EPCS);

    await openHome(fixture);

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});

it('keeps the notice of a removed row after a recount', async () => {
  const sessionId = await fixture.runCheck(EPCS.slice(1));
  await receiveHiddenLoss(ACTIVITY_TYPE.LIST_REFRESHED);
  await fixture.combineChecks([sessionId]);

  await openHome(fixture);

  expect(screen.getByText('1 unexplained item was removed from the list.')).toBeOnTheScreen();
});
