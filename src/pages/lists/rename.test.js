import { screen } from '@testing-library/react-native';

import {
  openEditableResults,
  openHome,
  openHomeWithPausedCheck,
} from '../../../dev/testing/checkScreens';
import { pressButton, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

beforeEach(async () => {
  fixture = await createScanStore({ share: { shareFile: jest.fn() } });
});

afterEach(() => fixture.stopWatcher());

const renameList = () =>
  runAndSettle(() => fixture.listRepository.renameList(fixture.list.id, 'Front room'));

it('shows the new name on a paused check', async () => {
  await openHomeWithPausedCheck(fixture, []);

  await renameList();

  expect(screen.getByText('Paused · Front room')).toBeOnTheScreen();
});

it('shows the new name on Scan session', async () => {
  await openHomeWithPausedCheck(fixture, []);
  await pressButton('Resume');

  await renameList();

  expect(screen.getByRole('heading', { name: 'Front room' })).toBeOnTheScreen();
});

it('shows the new name on a past check', async () => {
  await fixture.runScanSession([]);
  await openHome(fixture);

  await renameList();

  // The list and its check.
  expect(screen.getAllByText('Front room')).toHaveLength(2);
});

it('gives an export the new name', async () => {
  await openEditableResults(fixture);
  await renameList();

  await pressButton('Export CSV');

  expect(fixture.share.shareFile.mock.calls[0][0].fileName).toMatch(/^Front room_/);
});
