import { screen } from '@testing-library/react-native';

import { buildEpc } from '../../../../dev/testing/builders';
import { expectCounts, openHome } from '../../../../dev/testing/checkScreens';
import { pressButton, runAndSettle } from '../../../../dev/testing/renderApp';
import { createScanStore } from '../../../../dev/testing/scanStore';
import { buildShortItems, PADDED_EPCS, SHORT_NUMBERS } from '../../../../dev/testing/shortTags';

jest.useFakeTimers({ advanceTimers: true });

const OFFER_TITLE = 'These tags are in your list';
const WHOLE_EPC = buildEpc(1);

let fixture;

const scanTags = async epcs => {
  await openHome(fixture);
  await pressButton(/^Gold showroom/);
  await pressButton(/^Start check/);
  await pressButton('Start');
  await runAndSettle(() => fixture.reader.emitTags(epcs));
};

const waitForDetection = async () => {
  await runAndSettle(() => jest.advanceTimersByTime(500));
  await runAndSettle(() => jest.advanceTimersByTime(1500));
};

beforeEach(async () => {
  fixture = await createScanStore({ items: buildShortItems([...SHORT_NUMBERS, WHOLE_EPC]) });
});

it('pauses a check in which nothing matches, and corrects it with one tap', async () => {
  await scanTags(PADDED_EPCS);
  await waitForDetection();

  await pressButton('Match 5 tags');

  await screen.findByRole('button', { name: 'Start' });
  expectCounts({ Matched: 5, Unknown: 0 });
});

it('does not interrupt a scan in which other tags match', async () => {
  await scanTags([WHOLE_EPC, ...PADDED_EPCS]);
  await waitForDetection();

  expect(screen.getByText('Unknown tags are in your list')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('makes the offer at Finish, and then goes on to finish', async () => {
  await scanTags(PADDED_EPCS);

  await pressButton('Finish');
  await pressButton('Match 5 tags');

  expect(await screen.findByText(/^1 item is still missing/)).toBeOnTheScreen();
});

describe('after Not now', () => {
  beforeEach(async () => {
    await scanTags(PADDED_EPCS);
    await pressButton('Pause');
    await pressButton('Not now');
  });

  it('does not repeat the offer at Finish', async () => {
    await pressButton('Finish');

    expect(await screen.findByRole('button', { name: 'Not yet' })).toBeOnTheScreen();
  });

  it('shows the offer again on request', async () => {
    await pressButton('Show');

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

it('shows a failed correction, and keeps the offer', async () => {
  await scanTags(PADDED_EPCS);
  await pressButton('Pause');
  await screen.findByText(OFFER_TITLE);
  fixture.storage.fillDisk();

  await pressButton('Match 5 tags');

  expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Match 5 tags' })).toBeOnTheScreen();
});
