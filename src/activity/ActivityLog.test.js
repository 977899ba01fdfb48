import { createActivityFixture } from '../../dev/testing/activityFixture';
import { EPC_A, EPC_B, ITEMS } from '../../dev/testing/auditItems';
import { openDatabase } from '../database';

const FIND = { epc: EPC_B, rssi: null, readCount: 0 };

let fixture;
let activityLog;

const readRow = async (sessionId, epc) =>
  (await fixture.resultRepository.loadResults(sessionId)).find(row => row.epc === epc);

beforeEach(async () => {
  fixture = await createActivityFixture(ITEMS);
  ({ activityLog } = fixture);
  await activityLog.setOperatorName('Morning shift');
});

it('remembers the name after a restart', async () => {
  expect((await fixture.relaunch()).activityLog.getOperator().name).toBe('Morning shift');
});

it('does not pass names on to another account', async () => {
  const database = await openDatabase({ storage: fixture.storage, accountId: 'account-2' });

  expect(database.getOperator()).toMatchObject({ name: null, recentNames: [] });
});

it('lists each recent name once, the last one first', async () => {
  for (const text of ['Evening shift', ' morning\n shift ', ' ']) {
    await activityLog.setOperatorName(text);
  }

  expect(activityLog.getOperator()).toMatchObject({
    name: null,
    recentNames: ['morning shift', 'Evening shift'],
  });
});

it('gives a check the name that it was started with', async () => {
  const sessionId = await fixture.openCheck([EPC_A]);
  await activityLog.setOperatorName('Evening shift');

  await fixture.scanner.finishSession(sessionId);

  expect(fixture.resultRepository.listSessions()[0].countedBy).toBe('Morning shift');
});

it('gives a note the current name', async () => {
  const session = await fixture.finishCheck([EPC_A]);
  await activityLog.setOperatorName('Evening shift');

  await fixture.resultRepository.setNotes(session, { epcs: [EPC_B], reason: 'sold' });

  expect((await readRow(session.id, EPC_B)).note.notedBy).toBe('Evening shift');
});

it('keeps the name of a manual find that a recount carries', async () => {
  const { scanner, resultRepository } = fixture;
  const { id } = await fixture.finishCheck([EPC_A]);
  await resultRepository.markFound(id, FIND);
  await activityLog.setOperatorName('Evening shift');

  const recountId = await scanner.createSession({ sourceSessionIds: [id] });
  await scanner.finishSession(recountId);

  expect(await readRow(recountId, EPC_B)).toMatchObject({ foundBy: 'Morning shift', readCount: 0 });
});
