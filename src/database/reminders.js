import { RECORD_TYPE } from '../domain/records';
import { deleteRecord } from './deletion';
import { getNextSequenceNumber, OPERATION, replaceChange } from './outbox';
import { requireDocument } from './Transaction';

const recordType = RECORD_TYPE.REMINDER;

export const createReminderOperations = store => ({
  saveReminder: reminder =>
    store.runTransaction(transaction => {
      requireDocument(transaction, RECORD_TYPE.STOCK_LIST, reminder.listId);
      replaceChange(transaction, {
        operation: OPERATION.SAVE_REMINDER,
        recordType,
        recordId: reminder.id,
        payload: { reminder },
        // The reminder may have moved to a list that was enqueued after it.
        sequenceNumber: getNextSequenceNumber(transaction),
      });
      return transaction.put(recordType, reminder);
    }),

  deleteReminder: id => deleteRecord(store, recordType, id),
});
