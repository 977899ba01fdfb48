import { screen } from '@testing-library/react-native';

import { buildEpc, buildItems } from '../../../dev/testing/builders';
import { openEditableResults } from '../../../dev/testing/checkScreens';
import { pressButton } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { AppError } from '../../domain/AppError';

jest.useFakeTimers({ advanceTimers: true });

let shareText;

beforeEach(async () => {
  shareText = jest.fn(async () => true);
  const fixture = await createScanStore({ items: buildItems(2), share: { shareText } });
  await openEditableResults(fixture, [buildEpc(0)]);
  await pressButton('Share');
});

it('sends the message that it shows', async () => {
  const shownLines = screen.getByTestId('short-message').children.map(line => line.props.children);

  await pressButton('Short message');

  expect(shownLines).toContain('RG-1001 Ruby ring 18K · Front counter');
  expect(shareText.mock.calls).toEqual([[shownLines.join('\n')]]);
});

it('says what to do when the message cannot be shared', async () => {
  shareText.mockRejectedValue(new AppError('share_text_failed', 'Simulated failure'));

  await pressButton('Short message');

  expect(screen.getByText(/^The text could not be shared/)).toBeOnTheScreen();
});
