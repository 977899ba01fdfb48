export { createReader } from './createReader';
export { READER_ERROR } from './errors';
export { READER_MODELS } from './models';
export { createUplinkDecoder } from './uplinkDecoder';
