import { screen } from '@testing-library/react-native';

import { buildResult, buildScanSession, TEST_TIME } from '../../../dev/testing/builders';
import { expectRows, openHome } from '../../../dev/testing/checkScreens';
import { openTab, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { createList } from '../../../dev/testing/scannerFixture';
import { createScanStore } from '../../../dev/testing/scanStore';

const DAY_MS = 86400000;

jest.useFakeTimers({ advanceTimers: true });

beforeEach(async () => {
  const fixture = await createScanStore();
  const { database, list } = fixture;
  const watchList = await createList(database, undefined, { name: 'Watches' });
  const addSession = fields =>
    database.finishScanSession(buildScanSession(fields), [buildResult()]);
  await addSession({ listId: list.id, countedBy: 'Late shift' });
  await addSession({ listId: watchList.id, finishedAt: TEST_TIME - DAY_MS });
  await openHome(fixture);
  await openTab('Sessions');
});

it('heads each day', () => {
  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

it('names who counted, and gives the verdict', () => {
  expectRows([/9:00 · Whole file · Late shift.*All found/, /Watches/], 'session-row');
});

it('filters by list', async () => {
  await pressButton('All lists');
  await pressControl('radio', 'Watches');

  expectRows([/Watches/], 'session-row');
});

it('shows the other lists once the last session of the chosen one is deleted', async () => {
  await pressButton('All lists');
  await pressControl('radio', 'Watches');

  for (const name of ['More options', 'Delete', 'Delete session']) await pressButton(name);

  expectRows([/Gold showroom/], 'session-row');
});

it('links to Activity', async () => {
  await pressButton('Activity');

  expect(screen.getByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
});
