import Papa from 'papaparse';

import { openDatabase } from '../../src/database';
import { AppError } from '../../src/domain/AppError';
import { CATEGORIES } from '../../src/domain/classification';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { getTagEpc } from '../../src/domain/products';
import { DEFAULT_POWER_DBM } from '../../src/domain/readerPower';
import { RECORD_TYPE, SOURCE_TYPE } from '../../src/domain/records';
import { normalizeText } from '../../src/domain/text';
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
    getPowerDbm: () => DEFAULT_POWER_DBM,
    emitRead: tagEvent.emit,
  };
  const database = await openDatabase({ storage: createMemoryStorage(), accountId: 'inspection' });
  return addDatabaseServices({ clock: { getTime: Date.now }, database, reader });
};

const importList = async ({ clock, listRepository }, bytes, choices) => {
  const source = { sourceType: SOURCE_TYPE.FILE, sourceRef: 'list', readAt: clock.getTime() };
  return listRepository.createList('List', { source, ...(await validateBytes(bytes, choices)) });
};

/** Selects `location`, in any spelling, unless the check does not go location by location. */
const moveToLocation = async (scanner, location) => {
  const { session, locationSteps } = scanner.getSnapshot();
  if (!locationSteps) return;
  const key = normalizeText(location);
  const step = locationSteps.find(candidate => normalizeText(candidate.location) === key);
  if (!step) {
    const message = `The location of a read must be one of the list's, received ${location}`;
    throw new AppError('read_invalid', message);
  }
  await scanner.selectLocation(session.id, step.location);
};

/** Does what the user would, accepts any layout offer, and resolves to the ID of the session. */
const scanReads = async ({ reader, scanner }, request, reads) => {
  const isByLocation = reads.some(({ location }) => location !== null);
  const sessionId = await scanner.createSession({ ...request, isByLocation });
  await scanner.start();
  for (const [index, read] of reads.entries()) {
    if (read.location !== reads[index - 1]?.location) await moveToLocation(scanner, read.location);
    reader.emitRead(read);
  }
  await scanner.pause();
  const offer = await scanner.findLayoutOffer(sessionId);
  if (offer) await scanner.correctLayout(sessionId, offer.tagLayout);
  await scanner.finishSession(sessionId);
  return sessionId;
};

const describeResult = result => ({
  category: result.category,
  epc: getTagEpc(result),
  stockCode: result.stockCode,
  qty: result.qty,
  foundLocation: result.foundLocation,
  isMisplaced: result.isMisplaced,
});

/** Returns `null` if the list lacks the field, or none of the missing rows has an amount. */
const getMissingAmount = (missing, fieldName) =>
  missing[fieldName] && (missing.count === 0 ? '0' : missing[fieldName].amount);

/** The results are in the order of the CSV export. */
const describeSession = async ({ database, resultRepository }, sessionId) => {
  const { counts, summary } = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
  const results = await resultRepository.loadResults(sessionId);
  const tabs = await Promise.all(CATEGORIES.map(name => listCategoryResults(results, name)));
  const totals = {
    missingValue: getMissingAmount(summary.missing, 'value'),
    missingWeight: getMissingAmount(summary.missing, 'weight'),
  };
  return { counts, results: tabs.flat().map(describeResult), totals };
};

/**
 * Runs a list and the text of a file of reads through the app's importer and scanner. Resolves to
 * the counts, results and totals, or to a refusal.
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
