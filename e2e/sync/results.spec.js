import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { buildResult, buildScanSession } from '../../dev/testing/builders';
import { expect, test } from './fixtures';

const RESULTS = [buildResult()];
const UPDATED_RESULTS = [buildResult({ foundManually: true })];

let sourcePhone;

const uploadSession = async ageInHours => {
  const session = buildScanSession({ finishedAt: Date.now() - ageInHours * millisecondsInHour });
  await sourcePhone.database.finishScanSession(session, RESULTS);
  await sourcePhone.completeSync();
  return session.id;
};

const syncAndGoOffline = async phone => {
  await phone.completeSync();
  phone.setOnline(false);
  return phone;
};

const loadResults = (phone, sessionId) => phone.services.resultRepository.loadResults(sessionId);

test.beforeEach(async ({ launchPhone }) => {
  sourcePhone = await launchPhone();
});

for (const clockErrorMs of [0, millisecondsInDay]) {
  test(`recent results open offline with a clock error of ${clockErrorMs} ms`, async ({
    launchPhone,
  }) => {
    const sessionId = await uploadSession(23);

    const phone = await syncAndGoOffline(await launchPhone({ clockErrorMs }));

    expect(await loadResults(phone, sessionId)).toEqual(RESULTS);
  });
}

test('older results need a connection', async ({ launchPhone }) => {
  const sessionId = await uploadSession(25);

  const phone = await syncAndGoOffline(await launchPhone());

  await expect(loadResults(phone, sessionId)).rejects.toMatchObject({
    code: 'results_unavailable_offline',
  });
});

test('opening an outdated session downloads its current revision', async ({ launchPhone }) => {
  const sessionId = await uploadSession(25);
  const phone = await syncAndGoOffline(await launchPhone());
  await sourcePhone.database.updateResults(sessionId, UPDATED_RESULTS);
  await sourcePhone.completeSync();

  phone.isOnline = true;

  expect(await loadResults(phone, sessionId)).toEqual(UPDATED_RESULTS);
});

test('opening a session that another phone deleted says so', async ({ launchPhone }) => {
  const sessionId = await uploadSession(25);
  const phone = await syncAndGoOffline(await launchPhone());
  await sourcePhone.database.deleteScanSession(sessionId);
  await sourcePhone.completeSync();

  phone.isOnline = true;

  await expect(loadResults(phone, sessionId)).rejects.toMatchObject({ code: 'record_not_found' });
});
