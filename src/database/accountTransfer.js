import { createAccountStorage, listStoredAccountIds } from './accountStorage';
import { splitArray } from './chunks';

/*
 * A restore of the server can lose an account. When its e-mail address gets an account again, that
 * has a new ID, and each phone moves its data there.
 */

const EMAIL_KEY = 'email';
// A value has up to 512 KiB.
const KEYS_PER_MOVE = 10;

const readEmail = async (storage, accountId) =>
  (await createAccountStorage({ storage, accountId }).readTexts([EMAIL_KEY]))[0];

export const saveAccountEmail = async (storage, { accountId, email }) => {
  if ((await readEmail(storage, accountId)) === email) return;
  await createAccountStorage({ storage, accountId }).writeTexts([[EMAIL_KEY, email]]);
};

/** Returns the IDs other than `accountId` under which this phone has data of `email`. */
export const listPreviousAccountIds = async (storage, { accountId, email }) => {
  const otherIds = (await listStoredAccountIds(storage)).filter(id => id !== accountId);
  const emails = await Promise.all(otherIds.map(id => readEmail(storage, id)));
  return otherIds.filter((id, index) => emails[index] === email);
};

/** Neither database may be open. After an interruption, the same call moves the remaining keys. */
export const moveAccountData = async ({ storage, sourceAccountId, targetAccountId }) => {
  const source = createAccountStorage({ storage, accountId: sourceAccountId });
  const target = createAccountStorage({ storage, accountId: targetAccountId });
  const dataKeys = (await source.listKeys()).filter(key => key !== EMAIL_KEY);
  // The e-mail moves last, so that `listPreviousAccountIds` finds an unfinished move.
  for (const keys of [...splitArray(dataKeys, KEYS_PER_MOVE), [EMAIL_KEY]]) {
    const texts = await source.readTexts(keys);
    await target.writeTexts(keys.map((key, index) => [key, texts[index]]));
    await source.removeKeys(keys);
  }
};
