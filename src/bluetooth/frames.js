import { Buffer } from 'buffer';
import calculateCrc from 'crc/calculators/crc16kermit';

/*
 * Both models use one frame format. Its 8-byte header is: A7, B3, payload length, module, sequence
 * number, direction, CRC (2). The payload is an event code (2) and the event's data.
 */
const HEADER_LENGTH = 8;
const CRC_OFFSET = 6;
const EVENT_LENGTH = 2;
const MAX_PAYLOAD_LENGTH = 240;
const PREFIX = 0xa7;
const BLUETOOTH_TRANSPORT = 0xb3;
const NO_SEQUENCE_NUMBER = 0x82;
const DIRECTION = { DOWNLINK: 0x37, UPLINK: 0x9e };
const MODULE = { RFID: 0xc2, NOTIFICATION: 0xd9, CONTROLLER: 0xe8, BLUETOOTH: 0x5f, BARCODE: 0x6a };
const MODULE_IDS = new Set(Object.values(MODULE));

export const EVENT = {
  RFID_POWER_ON: 0x8000,
  RFID_POWER_OFF: 0x8001,
  RFID_COMMAND: 0x8002,
  RFID_DATA: 0x8100,
  BATTERY_VOLTAGE: 0xa000,
  TRIGGER_STATE: 0xa001,
  ERROR: 0xa101,
  TRIGGER_PRESSED: 0xa102,
  TRIGGER_RELEASED: 0xa103,
};

// An allowlist: other events rewrite the firmware, the factory data or the Bluetooth mode.
const MODULE_BY_DOWNLINK_EVENT = new Map([
  [EVENT.RFID_POWER_ON, MODULE.RFID],
  [EVENT.RFID_POWER_OFF, MODULE.RFID],
  [EVENT.RFID_COMMAND, MODULE.RFID],
  [EVENT.BATTERY_VOLTAGE, MODULE.NOTIFICATION],
  [EVENT.TRIGGER_STATE, MODULE.NOTIFICATION],
]);

export const encodeBigEndian = (value, byteCount) => {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
};

/** Returns a downlink frame in base64. Its CRC is zero, which means "not computed". */
export const encodeFrame = (event, data = []) => {
  const moduleId = MODULE_BY_DOWNLINK_EVENT.get(event);
  if (!moduleId) throw new RangeError(`event 0x${event.toString(16)} is not a downlink event`);

  const payload = [...encodeBigEndian(event, EVENT_LENGTH), ...data];
  const header = [PREFIX, BLUETOOTH_TRANSPORT, payload.length, moduleId, NO_SEQUENCE_NUMBER];
  return Buffer.from([...header, DIRECTION.DOWNLINK, 0, 0, ...payload]).toString('base64');
};

const isUplinkHeader = (bytes, offset) =>
  bytes[offset] === PREFIX &&
  bytes[offset + 1] === BLUETOOTH_TRANSPORT &&
  bytes[offset + 2] >= EVENT_LENGTH &&
  bytes[offset + 2] <= MAX_PAYLOAD_LENGTH &&
  MODULE_IDS.has(bytes[offset + 3]) &&
  bytes[offset + 5] === DIRECTION.UPLINK;

/**
 * Reassembles uplink frames from notifications, which can hold part of a frame or several frames.
 * After a header or CRC mismatch it advances by one byte, because an EPC can contain the prefix.
 *
 * @param {(event: number, data: Buffer, sequenceNumber: number) => void} onFrame `data` is a
 *   view of the parser's buffer, valid only during the call. Take further views with `slice`,
 *   because on Hermes `subarray` returns a plain `Uint8Array`.
 */
export const createFrameParser = onFrame => {
  let buffer = Buffer.alloc(0);
  let start = 0;
  let end = 0;

  const consumeFrame = frameEnd => {
    const payloadStart = start + HEADER_LENGTH;
    const payload = buffer.subarray(payloadStart, frameEnd);
    const crc = calculateCrc(payload, calculateCrc(buffer.subarray(start, start + CRC_OFFSET)));
    if (crc !== buffer.readUInt16BE(start + CRC_OFFSET)) {
      start += 1;
      return;
    }
    const sequenceNumber = buffer[start + 4];
    start = frameEnd;
    const data = buffer.slice(payloadStart + EVENT_LENGTH, frameEnd);
    onFrame(buffer.readUInt16BE(payloadStart), data, sequenceNumber);
  };

  const parseFrames = () => {
    while (end - start >= HEADER_LENGTH) {
      const frameEnd = start + HEADER_LENGTH + buffer[start + 2];
      if (!isUplinkHeader(buffer, start)) start += 1;
      else if (frameEnd <= end) consumeFrame(frameEnd);
      else return;
    }
  };

  const reserveSpace = byteCount => {
    if (end + byteCount <= buffer.length) return;
    const unparsedBytes = buffer.subarray(start, end);
    buffer = Buffer.alloc(unparsedBytes.length + byteCount + 16 * MAX_PAYLOAD_LENGTH);
    buffer.set(unparsedBytes);
    start = 0;
    end = unparsedBytes.length;
  };

  return {
    pushNotification: base64Value => {
      const binaryText = atob(base64Value);
      reserveSpace(binaryText.length);
      for (let index = 0; index < binaryText.length; index += 1) {
        buffer[end + index] = binaryText.charCodeAt(index);
      }
      end += binaryText.length;
      parseFrames();
    },

    /** Discards each incomplete frame, and delivers the complete frames that follow it. */
    flush: () => {
      while (start < end) {
        start += 1;
        parseFrames();
      }
    },
  };
};
