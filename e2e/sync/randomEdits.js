import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import {
  buildActivityDraft,
  buildActivityItem,
  readEvents,
} from '../../dev/testing/activityEvents';
import {
  buildEpc,
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { CATEGORY } from '../../src/domain/classification';
import { NOTE_REASON } from '../../src/domain/records';

/*
 * Each function makes one change and returns its `Edit`, or nothing if it changed nothing
 * that the history checks. `choose(array)` picks an element by the seed, and `time` is unique and increasing.
 */

const EPCS = [0, 1, 2].map(buildEpc);
const UNREAD = { category: CATEGORY.MISSING, readCount: 0, lastRssi: null, lastReadAt: null };

const buildVersionItems = ({ choose, time }) =>
  buildItems(choose([1, 2, 3]), () => ({ name: `လက်စွပ် ${time}` }));

/** Returns write options that log an event, which the history recognizes by its item's name. */
const buildLogOptions = ({ time, phoneIndex }) => {
  const items = [buildActivityItem({ name: `${phoneIndex}/${time}` })];
  return { activityDrafts: [buildActivityDraft({ deviceTime: time, items })] };
};

export const importList = async step => {
  const items = buildVersionItems(step);
  const fields = buildStockList({ lastRefreshedAt: step.time });
  const options = buildLogOptions(step);
  const { id } = await step.phone.database.createStockList(fields, items, options);
  return { kind: 'snapshot', id, value: items, ...options };
};

const refreshList = async (step, { id }) => {
  const items = buildVersionItems(step);
  await step.phone.database.replaceStockListItems(id, { lastRefreshedAt: step.time }, items);
  return { kind: 'snapshot', id, value: items };
};

const confirmList = async ({ phone, time }, { id, snapshotId }) => {
  await phone.database.confirmStockListItems(id, snapshotId, { lastRefreshedAt: time });
};

const renameList = async ({ phone, time }, { id }) => {
  const { name } = await phone.database.renameStockList(id, `List ${time}`, time);
  return { kind: 'name', id, value: name };
};

const changeNote = async ({ phone, choose, time }, { id }) => {
  const reason = choose([NOTE_REASON.SOLD, NOTE_REASON.REPAIR, null]);
  const entry = [choose(EPCS), reason && { reason, text: null, notedAt: time }];
  await phone.database.saveTagNotes(id, [entry], time);
  return { kind: 'note', id, value: entry };
};

const finishSession = async (step, { id: listId }) => {
  const { phone, choose, time } = step;
  const results = EPCS.map(epc => buildResult({ epc, ...choose([UNREAD, { lastReadAt: time }]) }));
  const session = buildScanSession({ listId, finishedAt: choose([time, 0]) });
  const options = buildLogOptions(step);
  await phone.database.finishScanSession(session, results, options);
  return { kind: 'results', id: session.id, value: { listId, results }, ...options };
};

const markItemFound = async ({ phone, choose, time }, { id, listId, isStartedOnDevice }) => {
  if (!isStartedOnDevice) return undefined;
  const foundRow = buildResult({ epc: choose(EPCS), lastReadAt: time, foundManually: true });
  const previousResults = await phone.services.resultRepository.loadResults(id);
  await phone.database.updateResults(id, [foundRow]);
  const results = previousResults.map(row => (row.epc === foundRow.epc ? foundRow : row));
  return { kind: 'results', id, value: { listId, results } };
};

const saveReminder = async ({ phone, choose, time }, { id: listId }) => {
  const previous = choose([null, ...Object.values(phone.state.reminders)]);
  const edits = [
    { enabled: !previous?.enabled },
    { time: lightFormat((time % minutesInDay) * millisecondsInMinute, 'HH:mm') },
  ];
  if (previous?.listId !== listId) edits.push({ listId });
  const fields = { ...(previous ? choose(edits) : buildReminder({ listId })), scheduledAt: time };
  const { id } = await phone.database.saveReminder({ ...previous, ...fields }, previous);
  return { kind: 'reminder', id, value: fields };
};

const createDeletion =
  methodName =>
  async (step, { id }) => {
    const options = buildLogOptions(step);
    await step.phone.database[methodName](id, options);
    // A reminder logs nothing, and neither does a record that the other phone has just deleted.
    const isLogged = (await readEvents(step.phone.database)).some(
      ({ items }) => items[0].name === options.activityDrafts[0].items[0].name
    );
    return { kind: 'deletion', id, ...(isLogged && options) };
  };

const applyToRandomRecord = (stateKey, editRecord) => async step => {
  const record = step.choose(Object.values(step.phone.state[stateKey]));
  return record && editRecord(step, record);
};

/** An edit is listed once for each unit of its weight. */
export const RANDOM_EDITS = [
  importList,
  applyToRandomRecord('stockLists', refreshList),
  applyToRandomRecord('stockLists', confirmList),
  ...[refreshList, renameList, changeNote, changeNote, finishSession, saveReminder]
    .flatMap(editList => [editList, editList])
    .map(editList => applyToRandomRecord('stockLists', editList)),
  applyToRandomRecord('scanSessions', markItemFound),
  applyToRandomRecord('scanSessions', markItemFound),
  applyToRandomRecord('stockLists', createDeletion('deleteStockList')),
  applyToRandomRecord('scanSessions', createDeletion('deleteScanSession')),
  applyToRandomRecord('reminders', createDeletion('deleteReminder')),
];
