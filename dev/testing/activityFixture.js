import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { RECORD_TYPE } from '../../src/domain/records';
import { findDefaultTable, guessChoices, validateTable } from '../../src/importer';
import { readEvents } from './activityEvents';
import { buildPickedFile } from './buildPickedFile';
import { createScannerFixture } from './scannerFixture';

const HEADERS = ['EPC', 'SKU', 'Name', 'Location', 'Qty', 'Price'];

/** Returns the services over a list of `items`, and functions that use them as the screens do. */
export const createActivityFixture = async (items, choiceOverrides) => {
  const fixture = await createScannerFixture();
  const { clock, database, listRepository, reader, scanner, sourceReader } = fixture;

  const readVersion = async (versionItems, overrides) => {
    const rows = versionItems.map(({ epc, stockCode, name, location, qty, value }) =>
      [epc, stockCode, name, location, qty, value].map(cell => String(cell ?? ''))
    );
    const source = await sourceReader.readFile(buildPickedFile({ rows: [HEADERS, ...rows] }));
    const table = findDefaultTable(source.sheets);
    const choices = { ...guessChoices(table), ...choiceOverrides, ...overrides };
    return { source, table, choices, result: await validateTable(table, choices) };
  };
  const { id: listId } = await listRepository.createList('Gold', await readVersion(items));

  const openCheck = async (epcs, filter) => {
    clock.time += 1000;
    const request = { listId, filter: { ...WHOLE_FILE_FILTER, ...filter } };
    const sessionId = await scanner.createSession(request);
    await scanner.start();
    reader.emitTags(epcs);
    await scanner.pause();
    return sessionId;
  };

  return {
    ...fixture,
    listId,
    openCheck,
    finishCheck: async (epcs, filter) => {
      const sessionId = await openCheck(epcs, filter);
      await scanner.finishSession(sessionId);
      return database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    },
    refreshList: async (nextItems, overrides) => {
      const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
      const update = await listRepository.planUpdate(list, await readVersion(nextItems, overrides));
      await listRepository.updateList(listId, update.version);
    },
    readLastEvent: async () => (await readEvents(database))[0],
  };
};
