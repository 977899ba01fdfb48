import { buildEpc } from '../../dev/testing/builders';
import { serializeFile } from '../../dev/samples';
import limits from '../../src/domain/limits.json';
import { NOTE_REASON, RECORD_TYPE } from '../../src/domain/records';
import { findDefaultTable, guessMapping, listHeaders, validateTable } from '../../src/importer';
import { Scanner } from '../../src/scanning';
import { createEvent } from '../../src/tasks';
import { expect, test } from './fixtures';
import { readAccountData } from './readAccountData';

const IRREGULAR_TEXT = 'လက်\u0000\t\r\n\u001B\u007F\u0085\u2028\uFFFF\\N"\uD83D 💍';
const LONG_TEXT = IRREGULAR_TEXT.repeat(limits.maxTextLength / 10);
const FILE_ROWS = [
  ['EPC', 'SKU', 'Name', 'Group', 'Location', 'Qty', LONG_TEXT, LONG_TEXT, 'Price (Ks)'],
  [
    buildEpc(0),
    LONG_TEXT,
    LONG_TEXT,
    LONG_TEXT,
    IRREGULAR_TEXT,
    limits.maxQty,
    1,
    2,
    '9999999999999.9999994',
  ],
  ['AB'.repeat(limits.minEpcLength / 2), '\\.', '\\N', LONG_TEXT, '', 0, 1, 2],
  ['CD'.repeat(limits.maxEpcLength / 2), IRREGULAR_TEXT, '', '', '', '', 1, 2],
  // Left out: the EPC is invalid, and in a CSV the cells are shifted too.
  [LONG_TEXT, LONG_TEXT, '', '', '', '', 1, 2, 3, 4],
];
// The shortest and the longest EPC of the air protocol, and the extremes of the readers' RSSI.
const TAG_READS = [
  { epc: buildEpc(0), rssi: -50.25 },
  { epc: 'ABCD', rssi: -327.68 },
  { epc: 'ABCD'.repeat(31), rssi: 327.67 },
];

const importFile = async (phone, name) => {
  const bytes = serializeFile(name, FILE_ROWS);
  const file = { name, size: bytes.length, reference: null, readBytes: async () => bytes };
  const source = await phone.services.sourceReader.readFile(file);
  const table = findDefaultTable(source.sheets);
  const choices = { mapping: guessMapping(listHeaders(table)), skipZeroQty: false };
  const result = await validateTable(table, choices);
  return phone.services.listRepository.createList(name, { source, table, choices, result });
};

const runScanSession = async ({ database, services }, list) => {
  const tagEvent = createEvent();
  const reader = {
    startInventory: async () => {},
    stopInventory: async () => {},
    onTag: tagEvent.subscribe,
    onDisconnect: createEvent().subscribe,
    onFault: createEvent().subscribe,
  };
  const scanner = new Scanner({ ...services, reader });
  const [{ group }] = await database.readItems(list.snapshotId);
  const sessionId = await scanner.createSession({
    listId: list.id,
    filter: { group, location: null },
  });
  await scanner.start();
  TAG_READS.forEach(tagEvent.emit);
  await scanner.finishSession(sessionId);
  return database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
};

for (const extension of ['csv', 'xlsx']) {
  test(`the extremes of a ${extension} import and its check reach another phone`, async ({
    launchPhone,
  }) => {
    const [phone, otherPhone] = [await launchPhone(), await launchPhone()];
    const list = await importFile(phone, `${LONG_TEXT}.${extension}`);
    const session = await runScanSession(phone, list);
    const note = { reason: NOTE_REASON.OTHER, text: IRREGULAR_TEXT };
    await phone.services.resultRepository.setNotes(session, { epcs: [FILE_ROWS[2][0]], ...note });

    await phone.completeSync();
    await otherPhone.completeSync();

    expect([list.rowCount, session.counts.unknown]).toEqual([3, 2]);
    expect(await readAccountData(otherPhone)).toEqual(await readAccountData(phone));
  });
}
