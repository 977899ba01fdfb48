import { RECORD_TYPE } from '../domain/records';
import { deleteRecord } from './deletion';
import { computeEditTimes, enqueueEdit, restoreEdits } from './edits';
import { getNextSequenceNumber, OPERATION } from './outbox';
import { requireDocument } from './Transaction';

const recordType = RECORD_TYPE.REMINDER;

// Fields that depend on each other are merged as one part, here and on the server.
const FIELD_NAMES_BY_PART = {
  list: ['listId', 'filter'],
  repeat: ['repeat', 'date', 'weekdays'],
  time: ['time'],
  enabled: ['enabled'],
  scheduledAt: ['scheduledAt'],
};
const PARTS = Object.keys(FIELD_NAMES_BY_PART);

const pickParts = (reminder, parts) =>
  Object.fromEntries(
    parts.flatMap(part => FIELD_NAMES_BY_PART[part]).map(name => [name, reminder[name]])
  );

const listChangedParts = (first, second) =>
  PARTS.filter(
    part => JSON.stringify(pickParts(first, [part])) !== JSON.stringify(pickParts(second, [part]))
  );

const buildChange = (transaction, reminder) => ({
  operation: OPERATION.SAVE_REMINDER,
  recordType,
  recordId: reminder.id,
  payload: { reminder },
  // The reminder may have moved to a list that was enqueued after it.
  sequenceNumber: getNextSequenceNumber(transaction),
});

export const restoreReminder = (transaction, reminder, remoteReminder) =>
  restoreEdits(transaction, buildChange(transaction, reminder), PARTS, reminder, remoteReminder);

export const createReminderOperations = store => ({
  /**
   * Stores the parts in which `values` differ from `baseValues`, which are what the user started
   * from. Another phone's edit of the other parts stays. Resolves to the reminder.
   */
  saveReminder: (values, baseValues) =>
    store.runTransaction(transaction => {
      const previous = transaction.get(recordType, values.id);
      const parts = previous ? listChangedParts(values, baseValues ?? previous) : PARTS;
      const editTimes = computeEditTimes(transaction, previous, parts, values.scheduledAt);
      const reminder = {
        id: values.id,
        ...previous,
        ...pickParts(values, parts),
        editTimes: { ...previous?.editTimes, ...editTimes },
      };
      requireDocument(transaction, RECORD_TYPE.STOCK_LIST, reminder.listId);
      enqueueEdit(transaction, buildChange(transaction, reminder), editTimes);
      return transaction.put(recordType, reminder);
    }),

  deleteReminder: id => deleteRecord(store, recordType, id),
});
