export { createFakePayments } from './createFakePayments';
