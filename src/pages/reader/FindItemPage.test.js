import { fireEvent, screen } from '@testing-library/react-native';

import { buildEpc, buildItems, TEST_TIME } from '../../../dev/testing/builders';
import {
  expectCounts,
  openEditableResults,
  openHomeWithPausedCheck,
} from '../../../dev/testing/checkScreens';
import { openTab, pressButton, pressControl, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { NOTE_REASON } from '../../domain/records';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const markUnreadItemFound = async () => {
  await pressButton('Mark as found');
  // The second press is on the confirmation sheet.
  await pressButton('Mark as found');
};

const findItemAt = index => {
  const button = screen.getAllByRole('button', { name: 'Find item' }).at(index);
  return runAndSettle(() => fireEvent.press(button));
};

/** Presses Next `count` times, and returns the stock codes that it shows. */
const listNextStockCodes = async count => {
  const stockCodes = [];
  for (let index = 0; index < count; index += 1) {
    await pressButton(/^Next/);
    stockCodes.push(screen.getByText(/^RG-\d+$/).props.children);
  }
  return stockCodes;
};

describe('from Results', () => {
  beforeEach(async () => {
    fixture = await createScanStore();
    await openEditableResults(fixture);
    await findItemAt(1);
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

    expect(await listNextStockCodes(3)).toEqual(['RG-1000', 'RG-1002', 'RG-1000']);
  });
});

describe('with items in two locations, one of them sold', () => {
  beforeEach(async () => {
    const items = buildItems(5, index => ({ location: index % 2 ? 'Window' : 'Safe' }));
    fixture = await createScanStore({ items });
    const note = { reason: NOTE_REASON.SOLD, text: null, notedAt: TEST_TIME };
    await fixture.database.saveTagNotes(fixture.list.id, [[buildEpc(2), note]], TEST_TIME);
  });

  describe('the live Missing list', () => {
    beforeEach(async () => {
      await openHomeWithPausedCheck(fixture, []);
      await pressButton('Resume');
      await pressButton('Missing: 5');
    });

    it('shows the note', () => {
      expect(screen.getByText('Sold · today')).toBeOnTheScreen();
    });

    it('opens the noted item, which is last, with its note', async () => {
      await findItemAt(-1);

      expect(screen.getByText('RG-1002')).toBeOnTheScreen();
      expect(screen.getByText('Sold · today')).toBeOnTheScreen();
    });

    it('goes through one location before the next, and skips the noted item', async () => {
      await findItemAt(0);

      expect(await listNextStockCodes(4)).toEqual(['RG-1004', 'RG-1001', 'RG-1003', 'RG-1000']);
    });

    it('shows a manual find as manual under Matched', async () => {
      await findItemAt(0);
      await markUnreadItemFound();
      await pressButton('Back');

      await openTab('Matched: 1');

      expect(screen.getByText('Marked as found')).toBeOnTheScreen();
    });
  });

  it('keeps Next to the location that Results shows', async () => {
    await openEditableResults(fixture);
    await pressButton('View: By tag');
    await pressControl('radio', 'By location');
    await pressButton(/^Safe/);

    await findItemAt(0);

    expect(await listNextStockCodes(2)).toEqual(['RG-1004', 'RG-1000']);
  });
});
