import Papa from 'papaparse';

import { openDatabase } from '../../src/database';
import { AppError } from '../../src/domain/AppError';
import { CATEGORIES } from '../../src/domain/classification';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { getTagEpc } from '../../src/domain/products';
import { RECORD_TYPE, SOURCE_TYPE } from '../../src/domain/records';
import { listCategoryResults } from '../../src/queries/resultOrder';
import { createEvent } from '../../src/tasks';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { addDatabaseServices } from './databaseServices';
import { describeRefusal, validateBytes } from './inspectBytes';

const DEFAULT_RSSI = -50;
// A tag stores its EPC in 16-bit words.
const EPC_PATTERN = /^(?:[0-9A-F]{4})+$/;

/** Returns `{ epc, rssi, location }` for each line, which is `epc` or `epc,rssi,location`. */
const parseReads = text =>
  Papa.parse(text, { delimiter: ',', skipEmptyLines: 'greedy' }).data.map(cells => {
    const [epc, rssi, location = null] = cells.map(cell => cell.trim());
    const read = { epc: epc.toUpperCase(), rssi: rssi ? Number(rssi) : DEFAULT_RSSI, location };
    if (EPC_PATTERN.test(read.epc) && Number.isFinite(read.rssi)) return read;
    const message = `A read must be epc or epc,rssi,location, received ${cells.join()}`;
    throw new AppError('read_invalid', message);
  });

const createServices = async () => {
  const tagEvent = createEvent();
  const reader = {
    onTag: tagEvent.subscribe,
    onDisconnect: createEvent().subscribe,
    onFault: createEvent().subscribe,
    startInventory: async () => {},
    stopInventory: async () => {},
    emitRead: tagEvent.emit,
  };
  const database = await openDatabase({ storage: createMemoryStorage(), accountId: 'inspection' });
  return addDatabaseServices({ clock: { getTime: Date.now }, database, reader });
};

const importList = async ({ clock, listRepository }, bytes, choices) => {
  const source = { sourceType: SOURCE_TYPE.FILE, sourceRef: 'list', readAt: clock.getTime() };
  return listRepository.createList('List', { source, ...(await validateBytes(bytes, choices)) });
};

/** Does what the user would, from Start to Finish, and resolves to the ID of the session. */
const scanReads = async ({ reader, scanner }, request, reads) => {
  const sessionId = await scanner.createSession(request);
  await scanner.start();
  reads.forEach(read => reader.emitRead(read));
  await scanner.finishSession(sessionId);
  return sessionId;
};

const describeResult = result => ({
  category: result.category,
  epc: getTagEpc(result),
  stockCode: result.stockCode,
  qty: result.qty,
});

/** The results are in the order of the CSV export. */
const describeSession = async ({ database, resultRepository }, sessionId) => {
  const { counts } = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
  const results = await resultRepository.loadResults(sessionId);
  const tabs = await Promise.all(CATEGORIES.map(name => listCategoryResults(results, name)));
  return { counts, results: tabs.flat().map(describeResult) };
};

/**
 * Runs a list and the text of a file of reads through the app's importer and scanner. Resolves to
 * the counts and results, or to a refusal.
 *
 * @param {object} [options] A `filter`, and the `ImportChoices` that replace the app's guesses.
 */
export const inspectCheck = async (listBytes, readsText, options = {}) => {
  const { filter = WHOLE_FILE_FILTER, ...choices } = options;
  const services = await createServices();
  try {
    const reads = parseReads(readsText);
    const list = await importList(services, listBytes, choices);
    const sessionId = await scanReads(services, { listId: list.id, filter }, reads);
    return await describeSession(services, sessionId);
  } catch (error) {
    return describeRefusal(error);
  } finally {
    await services.scanner.close();
  }
};
