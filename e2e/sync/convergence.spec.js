import { millisecondsInDay } from 'date-fns/constants';

import { createChooser } from '../../dev/testing/createChooser';
import { NOT_FOUND_CODE } from '../../src/database';
import { selectSyncState, SYNC_STATE } from '../../src/selectors/syncSelectors';
import { waitForTimeout } from '../../src/tasks';
import { expectLatestEditsWon, expectNothingLost } from './editHistory';
import { expect, test } from './fixtures';
import { NETWORK_FAULT } from './RuntimeClient';
import { importList, RANDOM_EDITS } from './randomEdits';
import { readAccountData, readServerData } from './readAccountData';
import { syncUntilSettled } from './syncUntilSettled';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 4);
// Short rounds keep a later edit from hiding a wrong outcome.
const ROUND_COUNT = 5;
const STEPS_PER_ROUND = 12;
const RESTORE_COUNT = 2;
const NETWORK_OUTCOMES = [...Object.values(NETWORK_FAULT), ...Array(22).fill(undefined)];

const DISRUPTIONS = [
  ({ phone }) => phone.setOnline(!phone.isOnline),
  ({ phone }) => phone.setOnline(true),
  ({ phone }) => phone.restartApp(),
  ({ phone, choose, accounts }) => phone.switchAccount(choose([accounts[0], ...accounts])),
];
const PAUSES = [
  () => waitForTimeout(1),
  () => waitForTimeout(15),
  ({ phone }) => phone.attemptSync(),
];

const runRandomStep = async (step, histories) => {
  const { phone, phoneIndex, choose } = step;
  if (choose([true, false, false, false])) await choose(DISRUPTIONS)(step);
  try {
    const hasList = Object.keys(phone.state.stockLists).length > 0;
    const edit = await (hasList ? choose(RANDOM_EDITS) : importList)(step);
    if (edit) histories.get(phone.credentials).push({ ...edit, phoneIndex });
  } catch (error) {
    // The other phone's deletion can arrive in the middle of an edit.
    if (error.code !== NOT_FOUND_CODE) throw error;
  }
  expect(phone.state.sync.pendingChanges.filter(({ refusalCode }) => refusalCode)).toEqual([]);
  expect(phone.state.sync.errorCode).not.toBe('unexpected');
  await choose(PAUSES)(step);
};

const syncWithoutFaults = async (phones, credentials) => {
  for (const phone of phones) {
    Object.assign(phone, { isOnline: true, chooseNetworkFault: null });
    await phone.switchAccount(credentials);
  }
  await syncUntilSettled(phones);
};

const expectConvergence = async (phones, serverData, history) => {
  for (const phone of phones) {
    expect(selectSyncState(phone.state)).toBe(SYNC_STATE.SYNCED);
    expect(await readAccountData(phone)).toEqual(serverData);
  }
  expectNothingLost(history, serverData);
  if (phones.every(phone => phone.clockErrorMs === 0)) expectLatestEditsWon(history, serverData);
};

/** Returns dev routes by step number: one backup in the first half, and later restores of it. */
const planServerActions = choose => {
  const stepNumbers = [...Array(ROUND_COUNT * STEPS_PER_ROUND).keys()];
  const backupStep = choose(stepNumbers.slice(0, stepNumbers.length / 2));
  const chooseRestore = () => [choose(stepNumbers.slice(backupStep + 1)), '/restore'];
  return new Map([
    [backupStep, '/backup'],
    ...Array.from({ length: RESTORE_COUNT }, chooseRestore),
  ]);
};

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`two phones converge with seed ${seed}`, async ({ account, server, launchPhone }) => {
    const choose = createChooser(seed);
    const chooseOutcome = createChooser(-seed);
    const chooseNetworkFault = () => chooseOutcome(NETWORK_OUTCOMES);
    const clockErrorMs = seed % 3 === 0 ? choose([1, -1]) * millisecondsInDay : 0;
    const accounts = [account, (await server.devApi.post('/accounts', {})).data];
    const histories = new Map(accounts.map(credentials => [credentials, []]));
    const phones = [await launchPhone(), await launchPhone({ clockErrorMs })];
    const serverActions = planServerActions(choose);
    let stepTime = Date.now();

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      for (const phone of phones) phone.chooseNetworkFault = chooseNetworkFault;
      choose(phones).setOnline(choose([true, false, false, false]));

      for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) {
        const serverAction = serverActions.get(roundIndex * STEPS_PER_ROUND + stepIndex);
        if (serverAction) await server.devApi.post(serverAction);
        const phoneIndex = choose([0, 1]);
        const phone = phones[phoneIndex];
        stepTime += 1;
        const time = stepTime + phone.clockErrorMs;
        await runRandomStep({ phone, phoneIndex, choose, time, accounts }, histories);
      }

      // The first account comes last, so that both phones start the next round on it.
      for (const credentials of accounts.toReversed()) {
        await syncWithoutFaults(phones, credentials);
        await expectConvergence(
          phones,
          await readServerData(launchPhone, { credentials }),
          histories.get(credentials)
        );
      }
    }
  });
}
