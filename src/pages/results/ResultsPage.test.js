import { fireEvent, screen, within } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { EPC_A, EPC_B, EPC_C, UNLISTED_EPC } from '../../../dev/testing/auditItems';
import { buildItems } from '../../../dev/testing/builders';
import {
  expectCounts,
  expectRows,
  openEditableResults,
  openHome,
} from '../../../dev/testing/checkScreens';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const advanceDays = dayCount =>
  runAndSettle(() => fixture.clock.setTime(fixture.clock.time + dayCount * millisecondsInDay));

const openPastResults = async (epcs, request) => {
  await fixture.runScanSession(epcs, request);
  await openHome(fixture);
  await openTab('Sessions');
  await pressButton(/Gold showroom/);
};

beforeEach(async () => {
  fixture = await createScanStore();
});

describe('a past session', () => {
  beforeEach(() => openPastResults([EPC_A]));

  it('offers neither Find item nor notes', () => {
    expectRows([/RG-1001/, /RG-1002/]);
    expect(screen.queryAllByRole('button', { name: /Find item|note/ })).toEqual([]);
  });

  it('offers no recount after 30 days', async () => {
    await advanceDays(31);

    expect(screen.queryByText(/^Recount/)).toBeNull();
  });

  it('leads a search to the tab that holds the match', async () => {
    await enterText('Search', 'rg-1000');
    await pressButton('Show 1 in Matched');

    expectRows([/RG-1000/]);
  });

  it.each([
    ['Results', ['More options', 'Delete']],
    ['Sessions', ['Back', 'More options', 'Delete']],
  ])('is deleted from %s after a confirmation', async (_, buttonNames) => {
    for (const name of buttonNames) await pressButton(name);

    await pressButton('Delete session');

    expect(screen.getByText('No finished checks yet')).toBeOnTheScreen();
  });
});

describe('the view by location', () => {
  beforeEach(async () => {
    const items = buildItems(5, index =>
      index < 2 ? { location: 'Safe' } : { location: 'Window', qty: 10 }
    );
    fixture = await createScanStore({ items });
    await openPastResults([EPC_A, EPC_C]);
    await pressButton('View: By tag');
    await pressControl('radio', 'By location');
  });

  it('lists tags and units, worst first', () => {
    expectRows(
      [
        /Window.*1 of 3 tags found2 short10 of 30 units found20 short/,
        /Safe.*1 of 2 tags found1 short/,
      ],
      'roll-up-row'
    );
  });

  it('opens the missing tags of a location', async () => {
    await pressButton(/^Window/);

    expectRows([/RG-1003/, /RG-1004/]);
  });

  it('counts only the open location in the tabs', async () => {
    await pressButton(/^Window/);

    expectCounts({ Matched: 1, Missing: 2 });
  });
});

describe('hints', () => {
  it('names the rows left out at import, even with nothing missing', async () => {
    fixture = await createScanStore({ listFields: { skippedRowCount: 2 } });

    await openPastResults([EPC_A, EPC_B, EPC_C]);

    expect(screen.getByText(/^2 rows were left out/)).toBeOnTheScreen();
  });

  it('says where an extra item belongs', async () => {
    const filter = { group: null, location: 'L1' };
    await openPastResults([EPC_C], { listId: fixture.list.id, filter });

    await openTab('Extra: 1');

    expectRows([/Belongs at L2/]);
  });
});

describe('notes', () => {
  const addNote = async (rowPattern, reasonLabel) => {
    const row = screen
      .getAllByTestId('result-row')
      .find(candidate => within(candidate).queryByText(rowPattern));
    await runAndSettle(() =>
      fireEvent.press(within(row).getByRole('button', { name: 'Add a note' }))
    );
    await pressButton(reasonLabel);
  };

  const typeNote = async text => {
    await addNote(/RG-1000/, 'Other');
    await enterText('Reason', text);
  };

  beforeEach(() => openEditableResults(fixture, [UNLISTED_EPC]));

  it('marks an unknown tag as not stock', async () => {
    await openTab('Unknown: 1');

    await addNote(/^Not in this list/, 'Not stock');

    expectRows([/Not stock · today/]);
  });

  it('sorts a noted row last', async () => {
    await addNote(/RG-1000/, 'Sold');

    expectRows([/RG-1001/, /RG-1002/, /RG-1000/]);
  });

  it('counts the other missing rows as unexplained', async () => {
    await addNote(/RG-1000/, 'Sold');

    expect(screen.getByText('2 missing, unexplained')).toBeOnTheScreen();
  });

  it('shows the text and age of a typed note', async () => {
    await typeNote('At the photographer');
    await pressButton('Save');

    await advanceDays(3);

    expect(screen.getByText('At the photographer · 3 days ago')).toBeOnTheScreen();
  });

  it('keeps typed text unless the user confirms its loss', async () => {
    await typeNote('At the photographer');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('At the photographer');
  });

  it('restores the earlier notes of all selected rows on Undo', async () => {
    await addNote(/RG-1000/, 'On loan');
    for (const name of ['Add notes', 'Select all', 'Add a note · 3', 'Sold'])
      await pressButton(name);

    await pressButton('Undo');

    expect(screen.getByText(/^(On loan|Sold)/)).toHaveTextContent('On loan · today');
  });
});
