export {
  catchDamage,
  DAMAGED_CODE,
  eraseAccountData,
  getAccountKeyPrefix,
  listStoredAccountIds,
  READ_FAILED_CODE,
} from './accountStorage';
export { listPreviousAccountIds, moveAccountData, saveAccountEmail } from './accountTransfer';
export { splitArray } from './chunks';
export { getEditTime } from './edits';
export { LOSS_KIND } from './losses';
export { openDatabase } from './openDatabase';
export { OPERATION } from './outbox';
export { repairDatabase } from './pageRepair';
export { countRows, sliceColumns } from './rowCodecs';
export { NOT_FOUND_CODE } from './Transaction';
export { OPEN_SESSION_OPERATION } from './unsyncedWork';
