import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  buildActivityEvent,
  buildActivityItem,
  receiveEvents,
} from '../../../dev/testing/activityEvents';
import { TEST_TIME } from '../../../dev/testing/builders';
import { openTab, pressButton, renderApp, runAndSettle } from '../../../dev/testing/renderApp';
import { createSettableClock } from '../../../dev/testing/scannerFixture';
import { createTestStore } from '../../../dev/testing/testStore';
import { AppError } from '../../domain/AppError';
import limits from '../../domain/limits.json';
import { syncStatusChanged } from '../../reducers/syncReducer';

jest.useFakeTimers({ advanceTimers: true });

const YESTERDAY = TEST_TIME - millisecondsInDay;

let fixture;
let request;

const setSyncStatus = status =>
  fixture.store.dispatch(syncStatusChanged({ ...fixture.store.getState().sync, ...status }));

const openActivity = async events => {
  await receiveEvents(fixture.services.database, events);
  await renderApp(fixture);
  await openTab('Sessions');
  await pressButton('Activity');
};

beforeEach(async () => {
  request = jest.fn();
  fixture = await createTestStore({ api: { request }, clock: createSettableClock() });
  setSyncStatus({ lastSyncedAt: TEST_TIME });
});

it('explains an empty log', async () => {
  await openActivity([]);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

it('does not call the log empty before the first sync', async () => {
  setSyncStatus({ lastSyncedAt: null });

  await openActivity([]);

  expect(screen.queryByText('No activity yet')).toBeNull();
});

it('warns that the log is not up to date while offline', async () => {
  await openActivity([buildActivityEvent()]);

  await runAndSettle(() => setSyncStatus({ errorCode: 'network_unavailable' }));

  expect(screen.getByText(/^Not up to date/)).toBeOnTheScreen();
});

it('groups entries by day', async () => {
  await openActivity([buildActivityEvent({ occurredAt: YESTERDAY }), buildActivityEvent()]);

  expect(screen.getAllByRole('heading', { name: /day$/ })).toHaveLength(2);
});

it('lists a late entry under the day of its arrival, with its own time', async () => {
  await openActivity([buildActivityEvent({ occurredAt: YESTERDAY, loggedAt: TEST_TIME })]);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('Done yesterday 9:00')).toBeOnTheScreen();
});

it('shows the items of an entry, and counts those that it does not list', async () => {
  const total = { count: 201, value: null, weight: null };
  await openActivity([
    buildActivityEvent({ type: 'listDeleted', total, items: [buildActivityItem()] }),
  ]);

  await pressButton(/List deleted/);

  expect(screen.getByTestId('activity-item')).toHaveTextContent(/RG-0 Ruby ring/);
  expect(screen.getByText('And 200 more, not listed')).toBeOnTheScreen();
});

describe('older entries', () => {
  const events = Array.from({ length: limits.recentActivityCount }, (_, index) =>
    buildActivityEvent({ occurredAt: YESTERDAY + index })
  );

  beforeEach(() => openActivity(events));

  it('are fetched from the last entry on the phone until there are no more', async () => {
    request.mockResolvedValue({ data: { events: [], hasMore: false } });

    await pressButton('Show older activity');

    expect(request.mock.calls[0][0].params).toEqual({
      beforeTime: YESTERDAY,
      beforeId: events[0].id,
    });
    expect(screen.queryByText('Show older activity')).toBeNull();
  });

  it('need a connection', async () => {
    request.mockRejectedValue(new AppError('network_unavailable', 'The request failed'));

    await pressButton('Show older activity');

    expect(screen.getByText(/^Older activity is kept in your account/)).toBeOnTheScreen();
  });
});
