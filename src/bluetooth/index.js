export { Reader } from './Reader';
export { READER_ERROR } from './errors';
export { READER_MODELS } from './models';
export { createUplinkDecoder } from './uplinkDecoder';
