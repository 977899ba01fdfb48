export {
  eraseAccountData,
  getAccountKeyPrefix,
  listStoredAccountIds,
  READ_FAILED_CODE,
} from './accountStorage';
export { openDatabase } from './openDatabase';
export { OPERATION } from './outbox';
export { countRows, sliceColumns } from './rowCodecs';
export { NOT_FOUND_CODE } from './Transaction';
