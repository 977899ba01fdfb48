export { Scanner } from './Scanner';
export { recountWithoutScan } from './recountWithoutScan';
