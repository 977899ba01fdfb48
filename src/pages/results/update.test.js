import { screen } from '@testing-library/react-native';

import { convertItemsToRows } from '../../../dev/samples';
import { buildEpc, buildItem, buildItems } from '../../../dev/testing/builders';
import { buildPickedFile } from '../../../dev/testing/buildPickedFile';
import { expectCounts, expectRows, openHome } from '../../../dev/testing/checkScreens';
import { openTab, pressButton, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../../domain/filter';

jest.useFakeTimers({ advanceTimers: true });

const ITEMS = buildItems(12);
const FOUND_ITEMS = ITEMS.slice(2);
const NEW_ITEM = buildItem({ epc: buildEpc(50), stockCode: 'NK-1' });

let files;
let fixture;

const setTodaysItems = items => files.reopenFile.mockResolvedValue(buildPickedFile({ items }));

const updateWithItems = async items => {
  setTodaysItems(items);
  await pressButton('Update with today’s file');
  await pressButton('Update list');
};

/** Imports `ITEMS` from a file, and ends on the Results of a check that missed the first two. */
beforeEach(async () => {
  files = {
    pickFile: jest.fn(async () => buildPickedFile({ items: ITEMS })),
    reopenFile: jest.fn(),
  };
  fixture = await createScanStore({ files });
  await fixture.listRepository.deleteList(fixture.list.id);
  await openHome(fixture);
  for (const name of ['Import', 'Choose file', 'Continue', /^Save \d/, 'Back'])
    await pressButton(name);

  const [listId] = Object.keys(fixture.store.getState().stockLists);
  const readEpcs = FOUND_ITEMS.map(({ epc }) => epc);
  await runAndSettle(() => fixture.runScanSession(readEpcs, { listId, filter: WHOLE_FILE_FILTER }));
  await openTab('Sessions');
  await pressButton(/Whole file/);
});

it('keeps only the item that is still in the file as missing', async () => {
  await updateWithItems(ITEMS.slice(1));

  expectCounts({ Matched: 10, Missing: 1 });
  expectRows([/RG-1001/]);
});

it('lists the items that left the list, the missing ones first', async () => {
  await updateWithItems([ITEMS[0], ...ITEMS.slice(3)].reverse());

  await pressButton('2 left the list');

  expectRows([/RG-1001.*Was missing/, /RG-1002.*Was found/], 'removed-row');
});

it('says in the short message that items left the list', async () => {
  await updateWithItems(FOUND_ITEMS);

  await pressButton('Share');

  expect(screen.getByTestId('short-message')).toHaveTextContent(/2 left the list.*All found/);
});

it('asks for a scan when the file has an item that no read covers', async () => {
  await updateWithItems([...ITEMS, NEW_ITEM]);
  expect(screen.getByText('1 item was not checked')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('makes no new check from an unchanged file', async () => {
  setTodaysItems(ITEMS);

  await pressButton('Update with today’s file');
  await pressButton('Done');

  expect(fixture.resultRepository.listSessions()).toHaveLength(1);
});

it('asks for the file if the phone cannot open it again', async () => {
  files.pickFile.mockResolvedValue(buildPickedFile({ items: FOUND_ITEMS }));

  for (const name of ['Update with today’s file', 'Choose file', 'Update list'])
    await pressButton(name);

  expectCounts({ Matched: 10, Missing: 0 });
});

it('returns from a Remap of changed headers to the Results', async () => {
  const [headers, ...rows] = convertItemsToRows(FOUND_ITEMS);
  files.reopenFile.mockResolvedValue(buildPickedFile({ rows: [headers.with(0, 'RFID'), ...rows] }));

  for (const name of ['Update with today’s file', 'Remap', /^(Review|Save)/, 'Update list'])
    await pressButton(name);

  expectCounts({ Matched: 10, Missing: 2 });
});

describe('while another check is open', () => {
  let openSessionId;

  beforeEach(async () => {
    const [{ listId }] = fixture.resultRepository.listSessions();
    await runAndSettle(async () => {
      openSessionId = await fixture.scanTags([buildEpc(0)], { listId, filter: WHOLE_FILE_FILTER });
      await fixture.scanner.pause();
    });
    await updateWithItems(FOUND_ITEMS);
  });

  it('keeps that check', () => {
    expect(fixture.scanner.getSnapshot().session.id).toBe(openSessionId);
  });

  it('recounts later, although the list has the changes already', async () => {
    await pressButton('Back');
    await runAndSettle(() => fixture.scanner.discardSession(openSessionId));

    await pressButton('Update with today’s file');
    await pressButton('Continue');

    expectCounts({ Matched: 10, Missing: 0 });
  });
});
