import { millisecondsInYear } from 'date-fns/constants';

import { buildItems } from '../../../dev/testing/builders';
import { createListStateFixture } from '../../../dev/testing/listStates';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../../dev/testing/products';
import { WHOLE_FILE_FILTER } from '../../domain/filter';

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const countUnexplained = async () => (await fixture.waitForState()).summary.unexplained.count;

const replaceItems = items => fixture.database.replaceStockListItems(fixture.list.id, {}, items);

const addNote = (sessionId, fields) => {
  const session = fixture.resultRepository.listSessions().find(({ id }) => id === sessionId);
  return fixture.resultRepository.setNotes(session, { reason: 'sold', text: '', ...fields });
};

describe('a list of tags', () => {
  const items = buildItems(8, index => ({ location: index < 4 ? 'Tray 1' : 'Tray 2', value: '5' }));
  const epcs = items.map(({ epc }) => epc);
  const [lostEpc] = epcs;
  const [firstTray, secondTray] = [epcs.slice(0, 4), epcs.slice(4)];

  beforeEach(async () => {
    fixture = await createListStateFixture({ items });
  });

  it('keeps the loss of one tray after a later check of another', async () => {
    const sessionId = await fixture.runCheck(firstTray.slice(1), 'Tray 1');
    await fixture.runCheck(secondTray, 'Tray 2');

    expect(await fixture.waitForState()).toMatchObject({
      sessionId,
      summary: { unexplained: { count: 1, value: { amount: '5' } } },
    });
  });

  it('ends a loss when a check of another tray reads the item', async () => {
    await fixture.runCheck(firstTray.slice(1), 'Tray 1');
    await fixture.runCheck([...secondTray, lostEpc], 'Tray 2');
    await fixture.runCheck(secondTray, 'Tray 2');

    expect(await countUnexplained()).toBe(0);
  });

  it('keeps a loss when a refresh moves the item out of the tray that is recounted', async () => {
    const sessionId = await fixture.runCheck(firstTray.slice(1), 'Tray 1');
    await replaceItems([{ ...items[0], location: 'Tray 2' }, ...items.slice(1)]);
    await fixture.combineChecks([sessionId]);

    expect(await countUnexplained()).toBe(1);
  });

  it('keeps a loss after a check whose clock was ahead until Finish', async () => {
    const { clock, list, scanner } = fixture;
    const correctTime = clock.time;
    clock.time += millisecondsInYear;
    const sessionId = await fixture.scanTags(epcs, { listId: list.id, filter: WHOLE_FILE_FILTER });
    clock.time = correctTime;
    await scanner.finishSession(sessionId);
    await fixture.runCheck(epcs.slice(1));

    expect(await countUnexplained()).toBe(1);
  });

  it('keeps a loss when a refresh moves the item to an unchecked tray', async () => {
    await fixture.runCheck(firstTray.slice(1), 'Tray 1');
    await replaceItems([{ ...items[0], location: 'Tray 3' }, ...items.slice(1)]);
    await fixture.runCheck(firstTray.slice(1), 'Tray 1');

    expect(await countUnexplained()).toBe(1);
  });

  it('ignores a check without reads', async () => {
    await fixture.runCheck(epcs);
    await fixture.runCheck([]);

    expect(await countUnexplained()).toBe(0);
  });

  it('counts the items that no check has covered', async () => {
    await fixture.runCheck(firstTray, 'Tray 1');

    expect((await fixture.waitForState()).uncheckedCount).toBe(4);
  });

  it('counts an item that a refresh adds as unchecked', async () => {
    await fixture.runCheck(epcs);
    await replaceItems(buildItems(9));

    expect((await fixture.waitForState()).uncheckedCount).toBe(1);
  });

  it('explains a loss with the note of the list', async () => {
    await addNote(await fixture.runCheck(epcs.slice(1)), { epcs: [lostEpc] });

    expect((await fixture.waitForState()).summary).toMatchObject({
      unexplained: { count: 0 },
      notedCounts: { sold: 1 },
    });
  });

  it('keeps a manual find in view after a check of another tray', async () => {
    const sessionId = await fixture.runCheck(epcs.slice(1));
    await fixture.resultRepository.markFound(sessionId, { epc: lostEpc, rssi: null, readCount: 0 });
    await fixture.runCheck(secondTray, 'Tray 2');

    expect((await fixture.waitForState()).summary.manualFindCount).toBe(1);
  });

  it('takes a carried read at its original time', async () => {
    const firstId = await fixture.runCheck(firstTray, 'Tray 1');
    await fixture.runCheck(firstTray.slice(1), 'Tray 1');
    await fixture.combineChecks([firstId, await fixture.runCheck(secondTray, 'Tray 2')]);

    expect(await countUnexplained()).toBe(1);
  });

  it('takes the combination of two partial counts for both', async () => {
    const ids = [await fixture.runCheck(epcs.slice(0, 3)), await fixture.runCheck(epcs.slice(3))];
    await fixture.combineChecks(ids);

    expect(await countUnexplained()).toBe(0);
  });

  it('keeps the miss of a repeated count that is combined as a part', async () => {
    const ids = [await fixture.runCheck(epcs), await fixture.runCheck(epcs.slice(1))];
    fixture.confirmReview.mockResolvedValue({ isCountedAgain: false });
    await fixture.combineChecks(ids);

    expect(await countUnexplained()).toBe(1);
  });

  it('falls back on the earlier check when the latest is deleted', async () => {
    await fixture.runCheck(epcs.slice(1));
    const sessionId = await fixture.runCheck(epcs);
    await fixture.waitForState();

    await fixture.resultRepository.deleteSession(sessionId);

    expect(await countUnexplained()).toBe(1);
  });

  it('reads no check that is older than the latest of every tray', async () => {
    for (let round = 0; round < 3; round += 1) {
      await fixture.runCheck(firstTray, 'Tray 1');
      await fixture.runCheck(secondTray, 'Tray 2');
    }
    const scanResults = jest.spyOn(fixture.database, 'scanResults');

    await fixture.waitForState();

    expect(scanResults).toHaveBeenCalledTimes(2);
  });
});

describe('a barcode list', () => {
  const items = [buildProduct(1, 4), buildProduct(1, 6, { location: 'Stock room' })];

  beforeEach(async () => {
    fixture = await createListStateFixture({ items, listFields: BARCODE_LIST_FIELDS });
  });

  it('keeps a shortfall while one of its locations is not counted again', async () => {
    await fixture.runCheck(listTags(1, 8));
    await fixture.runCheck(listTags(1, 4), 'Floor');

    expect(await countUnexplained()).toBe(2);
  });

  it('ends a shortfall once each location is counted again', async () => {
    await fixture.runCheck(listTags(1, 8));
    await fixture.runCheck(listTags(1, 4), 'Floor');
    await fixture.runCheck(listTags(1, 6, 100), 'Stock room');

    expect(await countUnexplained()).toBe(0);
  });

  it('counts a shortfall that two checks found once', async () => {
    await fixture.runCheck(listTags(1, 8));
    await fixture.runCheck(listTags(1, 2), 'Floor');

    expect(await countUnexplained()).toBe(2);
  });

  it('keeps a shortfall when a refresh lowers the quantity', async () => {
    await fixture.runCheck(listTags(1, 8));
    await replaceItems([{ ...items[0], qty: 1 }, items[1]]);

    expect(await countUnexplained()).toBe(2);
  });

  it('counts the units of an uncovered location and of a delivery as unchecked', async () => {
    await fixture.runCheck(listTags(1, 4), 'Floor');
    await replaceItems([{ ...items[0], qty: 5 }, items[1]]);

    expect((await fixture.waitForState()).uncheckedCount).toBe(7);
  });

  it('explains the noted units of a shortfall', async () => {
    await addNote(await fixture.runCheck(listTags(1, 7)), { epcs: [items[0].epc], unitCount: 2 });

    expect(await countUnexplained()).toBe(1);
  });

  it('reports a surplus', async () => {
    await fixture.runCheck(listTags(1, 12));

    expect((await fixture.waitForState()).summary.surplusCount).toBe(2);
  });
});
