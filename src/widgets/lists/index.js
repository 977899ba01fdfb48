export { ListUpdateSheet } from './ListUpdateSheet';
