import { v5 as deriveUuid } from 'uuid';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import storedEntries from '../../dev/testing/storageFormat1.json';
import { expect, test } from './fixtures';
import { readAccountData } from './readAccountData';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Also replaces the record IDs, which the server accepts from one account only. */
const copyEntriesToAccount = accountId =>
  JSON.parse(
    JSON.stringify(storedEntries)
      .replace(UUID_PATTERN, id => deriveUuid(id, accountId))
      .replaceAll('account-1', accountId)
  );

test('the unsynced changes of storage format 1 reach another phone', async ({
  account,
  launchPhone,
}) => {
  const storage = createMemoryStorage(copyEntriesToAccount(account.accountId));
  const [phone, otherPhone] = [await launchPhone({ storage }), await launchPhone()];

  await phone.completeSync();
  await otherPhone.completeSync();

  const { sessions } = await readAccountData(otherPhone);
  expect(phone.state.sync.pendingChanges).toEqual([]);
  expect(Object.values(sessions)).toMatchObject([{ counts: { matched: 2 }, revision: 2 }]);
});
