import { createCs108Commands } from './cs108/commands';
import { createCs108PacketDecoder } from './cs108/packets';
import { createCs710sCommands } from './cs710s/commands';
import { createCs710sPacketDecoder } from './cs710s/packets';
import { READER_ERROR } from './errors';

/**
 * @typedef {object} ReaderIdentity A value is `null` if the reader did not report it.
 * @property {string} firmwareVersion
 * @property {?string} variant
 * @property {?boolean} [areChannelsLocked] CS108 only.
 * @property {?number} [regionCode] CS710S only: the vendor's country index.
 */

/**
 * @typedef {object} CommandSet Only `stopOperation` may be called while an operation runs.
 * @property {() => Promise<ReaderIdentity>} initialize
 * @property {(powerDbm: number) => Promise} setPower
 * @property {() => Promise} configureInventory
 * @property {(search: import('./searches').Search) => Promise} configureSearch
 * @property {() => Promise} startOperation Starts the configured operation, in one attempt.
 * @property {() => Promise} stopOperation
 */

/**
 * @typedef {object} ReaderModel
 * @property {string} name
 * @property {string} serviceUuid Advertised, and the only reliable way to tell the model.
 * @property {?{ requested: number, min: number }} mtu `null` when the default MTU is enough.
 * @property {(commandQueue: object) => CommandSet} createCommands
 * @property {Function} createPacketDecoder
 * @property {Object<number, string>} errorCodeByStatus The faults that a user can remedy.
 */

export const expandUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

/** @type {Object<string, ReaderModel>} */
export const READER_MODELS = {
  cs108: {
    name: 'CS108',
    serviceUuid: expandUuid('9800'),
    mtu: null,
    createCommands: createCs108Commands,
    createPacketDecoder: createCs108PacketDecoder,
    errorCodeByStatus: {
      0x0305: READER_ERROR.OVERHEATED,
      0x0306: READER_ERROR.OVERHEATED,
      0x0307: READER_ERROR.OVERHEATED,
      0x0308: READER_ERROR.OVERHEATED,
      0x0309: READER_ERROR.ANTENNA_FAULT,
    },
  },
  cs710s: {
    name: 'CS710S',
    serviceUuid: expandUuid('9802'),
    mtu: { requested: 255, min: 56 },
    createCommands: createCs710sCommands,
    createPacketDecoder: createCs710sPacketDecoder,
    errorCodeByStatus: { 0x0012: READER_ERROR.ANTENNA_FAULT },
  },
};

/** react-native-ble-plx reports `serviceUUIDs` in full, lower-case form, or as `null`. */
export const findModel = ({ serviceUUIDs }) =>
  Object.values(READER_MODELS).find(model => serviceUUIDs?.includes(model.serviceUuid));
