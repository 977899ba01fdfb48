import { screen } from '@testing-library/react-native';

import {
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  TEST_TIME,
} from '../../../dev/testing/builders';
import { openTab, pressButton, renderApp, runAndSettle } from '../../../dev/testing/renderApp';
import { createList } from '../../../dev/testing/scannerFixture';
import { createTestStore } from '../../../dev/testing/testStore';
import { REPEAT } from '../../domain/records';

const DAY_MS = 86400000;
const STALE_FILTER_TEXT = 'No item in the list matches this filter any more.';

jest.useFakeTimers({ advanceTimers: true });

const openHome = async reminderFields => {
  const { store, services } = await createTestStore();
  const list = await createList(services.database, buildItems(1));
  await services.database.saveReminder(buildReminder({ listId: list.id, ...reminderFields }));
  await renderApp({ store, services });
  return { database: services.database, list };
};

describe('a single reminder before its time', () => {
  const fields = { repeat: REPEAT.ONCE, date: '2027-01-10', scheduledAt: TEST_TIME - DAY_MS };

  it('says that it was dismissed', async () => {
    await openHome(fields);

    await pressButton('Dismiss');
    await openTab('Reminders');

    expect(screen.getByText('Dismissed')).toBeOnTheScreen();
  });

  it('says that an early check has completed it', async () => {
    const { database, list } = await openHome(fields);
    const session = buildScanSession({ listId: list.id, snapshotId: list.snapshotId });

    await runAndSettle(() => database.finishScanSession(session, [buildResult()]));
    await openTab('Reminders');

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});

it.each([
  ['today', '08:00', 'Due now · Gold showroom'],
  ['on an earlier day', '09:30', 'Due since 9 Jan · Gold showroom'],
])('titles the card of a reminder that fell due %s', async (_, time, expectedTitle) => {
  await openHome({ time, scheduledAt: TEST_TIME - 3 * DAY_MS });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('a filtered reminder', () => {
  const fields = { filter: { group: 'Rings', location: 'Front counter' } };

  const openHomeAfterRefresh = async () => {
    const { database, list } = await openHome(fields);
    const items = buildItems(1, () => ({ location: 'Safe' }));
    await runAndSettle(() => database.replaceStockListItems(list.id, {}, items));
  };

  it('has no warning while its filter selects items', async () => {
    await openHome(fields);

    expect(screen.queryByText(STALE_FILTER_TEXT)).toBeNull();
  });

  it.each(['Home', 'Reminders'])('warns on %s after a refresh removed its items', async tab => {
    await openHomeAfterRefresh();

    await openTab(tab);

    expect(screen.getByText(STALE_FILTER_TEXT)).toBeOnTheScreen();
  });

  it('leads from the warning to its form', async () => {
    await openHomeAfterRefresh();

    await pressButton('Change filter');

    expect(screen.getByText('Edit reminder')).toBeOnTheScreen();
  });
});
