import { openDatabase } from '../../src/database';
import { RECORD_TYPE, SESSION_STATUS } from '../../src/domain/records';

/** Returns the open check, or `null`, from a second copy of the app's database. */
export const loadOpenCheck = async ({ storage, keychain }) => {
  const credentials = await keychain.readCredentials();
  if (!credentials) return null;

  const database = await openDatabase({ storage, accountId: credentials.accountId });
  const session = database
    .getRecords(RECORD_TYPE.SCAN_SESSION)
    .find(({ status }) => status !== SESSION_STATUS.FINISHED);
  return session ? { session, loadItems: () => database.readItems(session.snapshotId) } : null;
};
