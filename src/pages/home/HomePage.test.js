import { screen } from '@testing-library/react-native';

import { buildReminder, TEST_TIME } from '../../../dev/testing/builders';
import { pressButton, renderApp, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

const DAY_MS = 86400000;

jest.useFakeTimers({ advanceTimers: true });

const openHome = async () => {
  const { store, list, ...services } = await createScanStore();
  const filter = { group: null, location: 'L1' };
  await services.database.saveReminder(buildReminder({ listId: list.id, filter }));
  await renderApp({ store, services });
  return services;
};

const advanceOneDay = clock => runAndSettle(() => clock.setTime(TEST_TIME + DAY_MS));

it('updates "today" when the app returns to the foreground a day later', async () => {
  const { clock } = await openHome();

  await advanceOneDay(clock);

  expect(screen.getByText(/refreshed yesterday$/)).toBeOnTheScreen();
});

it('starts a check with the filter of a reminder card', async () => {
  await openHome();

  await pressButton('Start check');

  expect(screen.getByText('Filtered: location L1')).toBeOnTheScreen();
});

it('hides a dismissed reminder card', async () => {
  await openHome();

  await pressButton('Dismiss');

  expect(screen.queryByTestId('reminder-card')).toBeNull();
});

it('shows the next occurrence of a dismissed reminder', async () => {
  const { clock } = await openHome();
  await pressButton('Dismiss');

  await advanceOneDay(clock);

  expect(screen.getByTestId('reminder-card')).toBeOnTheScreen();
});
