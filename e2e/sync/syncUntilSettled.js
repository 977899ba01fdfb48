const MAX_ROUND_COUNT = 10;

const countWrites = phones =>
  phones.flatMap(phone => phone.requestLog).filter(line => !line.startsWith('GET')).length;

/** Syncs each phone in turn until none sends a change, because a pull can cause one. */
export const syncUntilSettled = async phones => {
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const writeCount = countWrites(phones);
    for (const phone of phones) {
      if (!phone.isOnline) phone.setOnline(true);
      await phone.completeSync();
    }
    const isIdle = phones.every(phone => phone.state.sync.pendingChanges.length === 0);
    if (isIdle && countWrites(phones) === writeCount) return;
  }
  throw new Error(`The phones still had changes after ${MAX_ROUND_COUNT} rounds`);
};
