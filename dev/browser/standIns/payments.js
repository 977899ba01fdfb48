export { createFakePayments as createPaymentsStandIn } from '../../payments';
