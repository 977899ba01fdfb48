import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../dev/testing/builders';
import { pressButton, renderApp, runAndSettle } from '../../dev/testing/renderApp';
import { createScanStore } from '../../dev/testing/scanStore';

const FILTER = { group: null, location: 'L1' };

jest.useFakeTimers({ advanceTimers: true });

const openHome = async () => {
  const { store, ...fixture } = await createScanStore();
  await renderApp({ store, services: fixture });
  const pressNotification = filter =>
    runAndSettle(() => fixture.notifications.emitPress({ listId: fixture.list.id, filter }));
  return { ...fixture, pressNotification };
};

it('says when the list of a notification was deleted', async () => {
  const { database, list, pressNotification } = await openHome();
  await runAndSettle(() => database.deleteStockList(list.id));

  await pressNotification(FILTER);

  expect(screen.getByText('This list was deleted')).toBeOnTheScreen();
});

it('says when the filter value of a notification has left the list', async () => {
  const { pressNotification } = await openHome();

  await pressNotification({ group: null, location: 'Workshop' });

  expect(screen.getByText('No items match this filter')).toBeOnTheScreen();
});

it('replaces a Scan session page that is already open', async () => {
  const { database, list, pressNotification } = await openHome();
  await runAndSettle(() => database.saveReminder(buildReminder({ listId: list.id })));
  await pressButton('Start check');

  await pressNotification(FILTER);

  expect(screen.getAllByLabelText('Back', { includeHiddenElements: true })).toHaveLength(1);
});
