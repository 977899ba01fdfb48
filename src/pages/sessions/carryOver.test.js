import { fireEvent, screen } from '@testing-library/react-native';

import { buildItems } from '../../../dev/testing/builders';
import { expectCounts, expectRows, finishCheck, openHome } from '../../../dev/testing/checkScreens';
import { openTab, pressButton, pressControl, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../../domain/filter';
import { NOTE_REASON } from '../../domain/records';

jest.useFakeTimers({ advanceTimers: true });

// Three rings in Front, three in Back, three in Safe, and three chains in Front.
const ITEMS = buildItems(12, index => ({
  group: index < 9 ? 'Rings' : 'Chains',
  location: ['Front', 'Back', 'Safe', 'Front'][Math.floor(index / 3)],
}));
const EPCS = ITEMS.map(({ epc }) => epc);

let fixture;

const setTime = (day, hour, minute = 0) => {
  fixture.clock.time = new Date(2027, 0, day, hour, minute).getTime();
};

const runCheck = (epcs, filter = WHOLE_FILE_FILTER) =>
  fixture.runScanSession(epcs, { listId: fixture.list.id, filter });

const openSessions = async () => {
  await openHome(fixture);
  await openTab('Sessions');
};

const pressButtonAt = (name, index) => {
  const button = screen.getAllByRole('button', { name }).at(index);
  return runAndSettle(() => fireEvent.press(button));
};

const combineAll = async () => {
  await openSessions();
  await pressButton('Combine');
  await pressButton('Select all');
  await pressButton(/^Combine \d+ sessions$/);
};

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  fixture = await createScanStore({ items: ITEMS });
});

describe('with one check for each location of a group', () => {
  const runRingChecks = async locations => {
    for (const [index, location] of locations.entries()) {
      await runCheck(EPCS.slice(3 * index, 3 * index + 3), { group: 'Rings', location });
    }
  };

  it('combines them to that group', async () => {
    await runRingChecks(['Front', 'Back', 'Safe']);

    await combineAll();

    expectText('Filtered: group Rings');
    expectCounts({ Matched: 9, Missing: 0 });
  });

  it('names a location that is left out before it starts', async () => {
    await runRingChecks(['Front', 'Back']);

    await combineAll();

    expectText('3 items were not checked');
    expectText(/count as missing unless you scan them: Safe\.$/);
    expect(fixture.scanner.getSnapshot().session).toBeNull();
  });

  it('shows the sources on one line, which opens their labels', async () => {
    await runRingChecks(['Front', 'Back', 'Safe']);
    await combineAll();
    await pressButton('Finish');
    expect(screen.queryByText(/location Back/)).toBeNull();

    await pressButton('Includes tags from 3 earlier sessions');

    expectText('Filtered: group Rings / location Back');
  });

  it('names the label when one is deleted', async () => {
    await runRingChecks(['Front']);
    await openSessions();

    await pressButton('More options');
    await pressButton('Delete');

    expectText(/^The results of .*Filtered: group Rings \/ location Front/);
  });
});

describe('the day after a check with reads at 9:20 and 16:20', () => {
  beforeEach(async () => {
    setTime(10, 9, 20);
    const sessionId = await fixture.scanTags(EPCS.slice(0, 8));
    setTime(10, 16, 20);
    fixture.reader.emitTags(EPCS.slice(8, 10));
    await fixture.scanner.finishSession(sessionId);
    setTime(11, 10, 21);
    await openHome(fixture);
    await pressButton(/2 unexplained$/);
  });

  it('states the period of the reads', () => {
    expectText('Yesterday 9:20 to 16:20');
  });

  it('says before a recount that the oldest read is over a day old', async () => {
    await pressButton('Recount the 2 missing');

    expectText('The oldest read is over 1 day old');
  });

  it('leaves 2 to find in the recount', async () => {
    await pressButton('Recount the 2 missing');

    await pressButton('Continue');

    expectCounts({ Matched: 10, Missing: 2 });
  });
});

describe('after a complete morning check and an evening check that misses two items', () => {
  beforeEach(async () => {
    setTime(10, 9, 20);
    await runCheck(EPCS);
    setTime(10, 18, 5);
    const sessionId = await runCheck(EPCS.slice(2));
    const session = fixture.store.getState().scanSessions[sessionId];
    await fixture.resultRepository.setNotes(session, { epcs: [EPCS[0]], reason: NOTE_REASON.SOLD });
    await combineAll();
  });

  it('gives their number and preselects "counted again"', () => {
    expectText('A later check missed 2 items that an earlier one read');
    expect(screen.getByRole('radio', { name: /counted again/ })).toBeChecked();
  });

  it('has both missing, with their times and the note', async () => {
    await pressButton('Continue');

    await finishCheck();

    expectRows([/RG-1001.*Read at 9:20, missed at 18:05/, /RG-1000.*Sold · today/]);
  });

  it('has only the sold one missing for "different parts"', async () => {
    await pressControl('radio', /^Different parts/);
    await pressButton('Continue');

    await finishCheck();

    expectRows([/RG-1000.*Sold · today.*Read at 9:20(?!, missed)/]);
  });

  it('starts nothing when the user goes back', async () => {
    await pressButton('Back');

    await runAndSettle(() => runCheck([]));

    expect(Object.keys(fixture.store.getState().scanSessions)).toHaveLength(3);
  });
});

it('shows a manual find as manual in the next check', async () => {
  setTime(10, 7, 19);
  const sessionId = await runCheck(EPCS.slice(1));
  await fixture.resultRepository.markFound(sessionId, { epc: EPCS[0], rssi: null, readCount: 0 });
  setTime(10, 18);
  await runCheck(EPCS.slice(1));
  await openHome(fixture);

  await pressButton(/1 unexplained$/);

  expectRows([/Marked as found today 7:19/]);
});

describe('a finished check with a missing item', () => {
  const isEditable = () => screen.queryByRole('button', { name: 'Find item' }) !== null;

  const runLaterCheck = () => {
    setTime(10, 18);
    return runCheck(EPCS);
  };

  beforeEach(() => runCheck(EPCS.slice(1)));

  it.each([
    [23, true],
    [25, false],
  ])('opens from Home after %i hours with editing %s', async (hourCount, expected) => {
    setTime(10, 9 + hourCount);
    await openHome(fixture);

    await pressButton(/1 unexplained$/);

    expect(isEditable()).toBe(expected);
  });

  it('opens read-only from Sessions, and can be continued', async () => {
    await openSessions();
    await pressButton(/Gold showroom/);
    const wasEditable = isEditable();

    await pressButton('Continue this check');

    expect([wasEditable, isEditable()]).toEqual([false, true]);
  });

  it('offers neither editing nor Recount after a later check', async () => {
    await runLaterCheck();
    await openHome(fixture);

    await pressButton(/1 unexplained$/);

    expect(screen.queryAllByRole('button', { name: /Find item|Recount|Continue/ })).toEqual([]);
  });

  it('leads to the later check', async () => {
    await runLaterCheck();
    await openSessions();
    await pressButtonAt(/Gold showroom/, -1);

    await pressButton(/^Replaced by a later check/);

    expect(screen.getByLabelText('12 of 12 found')).toBeOnTheScreen();
  });
});
