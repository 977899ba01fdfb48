import { screen } from '@testing-library/react-native';

import { openHome } from '../../../dev/testing/checkScreens';
import { enterText, pressButton } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const openList = async () => {
  await openHome(fixture);
  await pressButton(/^Gold showroom/);
};

beforeEach(async () => {
  fixture = await createScanStore();
});

afterEach(() => fixture.stopWatcher());

it.each(['Done', 'Close'])('keeps a typed name after %s', async buttonName => {
  await openList();
  await pressButton('Add who is counting');
  await enterText('Name or shift', 'Evening shift');

  await pressButton(buttonName);

  expect(screen.getByText('Counted by: Evening shift')).toBeOnTheScreen();
});

it('takes a recent name with one tap, on Scan session too', async () => {
  await fixture.activityLog.setOperatorName('Morning shift');
  await fixture.activityLog.setOperatorName('Evening shift');
  await openList();
  await pressButton(/^Start check/);
  await pressButton('Counted by: Evening shift');

  await pressButton('Morning shift');

  expect(fixture.activityLog.getOperator().name).toBe('Morning shift');
});
