import { fireEvent, screen } from '@testing-library/react-native';

import { expectCounts, openEditableResults } from '../../../dev/testing/checkScreens';
import { openTab, pressButton, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const markUnreadItemFound = async () => {
  await pressButton('Mark as found');
  // The second press is on the confirmation sheet.
  await pressButton('Mark as found');
};

beforeEach(async () => {
  fixture = await createScanStore();
  await openEditableResults(fixture);
  const [, secondButton] = screen.getAllByRole('button', { name: 'Find item' });
  await runAndSettle(() => fireEvent.press(secondButton));
});

it('keeps an unread item missing unless the user confirms', async () => {
  await pressButton('Mark as found');
  await pressButton('Cancel');
  await pressButton('Back');

  expectCounts({ Matched: 0, Missing: 3 });
});

it('returns a marked item to missing on Undo', async () => {
  await markUnreadItemFound();

  await pressButton('Undo');
  await pressButton('Back');

  expectCounts({ Matched: 0, Missing: 3 });
});

it('lets Results undo the find', async () => {
  await markUnreadItemFound();
  await pressButton('Back');
  await openTab('Matched: 1');

  await pressButton('Undo');

  expectCounts({ Matched: 0, Missing: 3 });
});

it('cycles through the items that are still missing', async () => {
  await markUnreadItemFound();

  for (const stockCode of ['RG-1002', 'RG-1000', 'RG-1002']) {
    await pressButton(/^Next/);
    expect(screen.getByText(stockCode)).toBeOnTheScreen();
  }
});

it('restores the power when it closes', async () => {
  await pressButton('Power 20 dBm');
  await openTab('One tray');
  await pressButton('Done');

  await pressButton('Back');

  expect(fixture.reader.setPower.mock.calls).toEqual([[10], [20]]);
});
