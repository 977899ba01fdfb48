export { Scanner } from './Scanner';
export { recountWithoutScan } from './recountWithoutScan';
export { ITEMS_DAMAGED_CODE } from './sessionLoading';
