import { screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { buildActivityEvent, receiveEvents } from '../../../dev/testing/activityEvents';
import { buildItems, buildStockList } from '../../../dev/testing/builders';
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
  const NOTICE_PATTERN = /A check with missing items was deleted/;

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

it('keeps a list with a loss in view behind five newer lists', async () => {
  await fixture.runCheck(EPCS.slice(1));
  for (let index = 1; index <= 6; index += 1) {
    const time = fixture.list.createdAt + index;
    const { id, snapshotId, ...fields } = buildStockList({
      name: `List ${index}`,
      createdAt: time,
      lastRefreshedAt: time,
    });
    await fixture.database.createStockList(fields, ITEMS);
  }

  await openHome(fixture);

  expectRows([/List 6/, /List 5/, /List 4/, /List 3/, /List 2/, /1 unexplained/], 'list-card');
});

describe('after the list is deleted', () => {
  const queryNotice = () => screen.queryByText(/had missing items, and was deleted/);
  const deleteList = () => fixture.listRepository.deleteList(fixture.list.id);

  it('says that it had a loss', async () => {
    await fixture.runCheck(EPCS.slice(1));
    await deleteList();

    await openHome(fixture);

    expect(queryNotice()).toHaveTextContent(fixture.list.name, { exact: false });
  });

  it('says so if the check with the loss was deleted first', async () => {
    await fixture.resultRepository.deleteSession(await fixture.runCheck(EPCS.slice(1)));
    await deleteList();

    await openHome(fixture);

    expect(queryNotice()).toBeOnTheScreen();
  });

  it('says nothing if it had no loss', async () => {
    await fixture.runCheck(EPCS);
    await deleteList();

    await openHome(fixture);

    expect(queryNotice()).toBeNull();
  });

  it('ends the notice after a week', async () => {
    await fixture.runCheck(EPCS.slice(1));
    await deleteList();
    fixture.clock.time += millisecondsInWeek + 1000;

    await openHome(fixture);

    expect(queryNotice()).toBeNull();
  });
});
