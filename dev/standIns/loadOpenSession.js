import { openDatabase } from '../../src/database';
import { RECORD_TYPE } from '../../src/domain/records';
import { isFinished } from '../../src/domain/sessions';

const refuseWrite = () => Promise.reject(new Error('Only the app writes to its database'));

/** Returns the open check, or `null`, from a second copy of the app's database. */
export const loadOpenSession = async ({ storage, keychain }) => {
  const credentials = await keychain.readCredentials();
  if (!credentials) return null;

  const database = await openDatabase({
    storage: { ...storage, setMany: refuseWrite, removeMany: refuseWrite },
    accountId: credentials.accountId,
  });
  const session = database.getRecords(RECORD_TYPE.SCAN_SESSION).find(record => !isFinished(record));
  return session ? { session, loadItems: () => database.readItems(session.snapshotId) } : null;
};
