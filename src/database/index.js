export { eraseAccountData, getAccountKeyPrefix } from './accountStorage';
export { openDatabase } from './openDatabase';
export { OPERATION } from './outbox';
