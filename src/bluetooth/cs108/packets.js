import { Buffer } from 'buffer';
import calculateCcittCrc from 'crc/calculators/crc16ccitt';

import { decodeTagRecords, getTagIdLength, readEpc } from '../gen2';
import { countSkippedNumbers, MESSAGE } from '../messages';

const HEADER_LENGTH = 8;
const STATUS_PACKET_LENGTH = 16;
const MAX_PACKET_LENGTH = 256;
const NORMAL_REPORT_RSSI_OFFSET = 13;
const NORMAL_REPORT_PC_OFFSET = 20;
const TAG_CRC_ERROR_FLAG = 0x01;
const DBUV_AT_0_DBM = 106.98;
const NO_BYTES = Buffer.alloc(0);

// A factory setting chooses between two encodings, which differ in the first byte and type bit 15.
const FIRST_BYTE = { ABORT_REPLY: 0x40, COMPACT_REPORT: 0x04 };
const REGISTER_FIRST_BYTES = [0x00, 0x70];
const TYPED_FIRST_BYTES = [0x01, 0x02, 0x03];
const TYPE_MASK = 0x7fff;
const TYPE = { COMMAND_BEGIN: 0x0000, COMMAND_END: 0x0001, TAG_REPORT: 0x0005, OEM_WORD: 0x3007 };

// The RSSI byte is an amplitude in microvolts, with a 5-bit exponent and a 3-bit mantissa.
const DBM_BY_RSSI_BYTE = Array.from({ length: 256 }, (_, byte) => {
  const microvolts = 2 ** (byte >> 3) * (1 + (byte & 7) / 8);
  return Math.round((20 * Math.log10(microvolts) - DBUV_AT_0_DBM) * 100) / 100;
});

const readRssi = (bytes, offset) => DBM_BY_RSSI_BYTE[bytes[offset]];

const COMPACT_FORMAT = { recordOffset: HEADER_LENGTH, rssiLength: 1, readRssi };

/** Returns `Infinity` for an unknown first byte. */
const getPacketLength = (bytes, offset) => {
  const firstByte = bytes[offset];
  const lengthField = bytes.readUInt16LE(offset + 4);
  if (firstByte === FIRST_BYTE.COMPACT_REPORT) return HEADER_LENGTH + lengthField;
  if (TYPED_FIRST_BYTES.includes(firstByte)) return HEADER_LENGTH + 4 * lengthField;
  if (firstByte === FIRST_BYTE.ABORT_REPLY) return HEADER_LENGTH;
  return REGISTER_FIRST_BYTES.includes(firstByte) ? HEADER_LENGTH : Infinity;
};

const decodeNormalReport = (packet, onTag) => {
  const crcOffset = NORMAL_REPORT_PC_OFFSET + getTagIdLength(packet, NORMAL_REPORT_PC_OFFSET);
  const tagCrc = calculateCcittCrc(packet.subarray(NORMAL_REPORT_PC_OFFSET, crcOffset)) ^ 0xffff;
  if (crcOffset + 2 > packet.length || tagCrc !== packet.readUInt16BE(crcOffset)) return;

  const epc = readEpc(packet, NORMAL_REPORT_PC_OFFSET);
  if (epc) onTag({ epc, rssi: readRssi(packet, NORMAL_REPORT_RSSI_OFFSET) });
};

const decodeStatusPacket = (type, packet, onMessage) => {
  if (type === TYPE.COMMAND_BEGIN) {
    onMessage({ type: MESSAGE.OPERATION_BEGIN, operation: packet.readUInt32LE(8) });
  } else if (type === TYPE.COMMAND_END) {
    onMessage({ type: MESSAGE.OPERATION_END, status: packet.readUInt16LE(12) });
  } else if (type === TYPE.OEM_WORD) {
    const address = packet.readUInt32LE(8);
    onMessage({ type: MESSAGE.OEM_WORD, address, value: packet.readUInt32LE(12) });
  }
};

const decodePacket = (packet, onTag, onMessage) => {
  const type = packet.readUInt16LE(2) & TYPE_MASK;
  if (packet[0] === FIRST_BYTE.ABORT_REPLY) {
    onMessage({ type: MESSAGE.ABORT_REPLY });
  } else if (REGISTER_FIRST_BYTES.includes(packet[0])) {
    const address = packet.readUInt16LE(2);
    onMessage({ type: MESSAGE.REGISTER_VALUE, address, value: packet.readUInt32LE(4) });
  } else if (type === TYPE.TAG_REPORT && !(packet[1] & TAG_CRC_ERROR_FLAG)) {
    if (packet[0] === FIRST_BYTE.COMPACT_REPORT) decodeTagRecords(packet, COMPACT_FORMAT, onTag);
    else decodeNormalReport(packet, onTag);
  } else if (packet.length >= STATUS_PACKET_LENGTH) {
    decodeStatusPacket(type, packet, onMessage);
  }
};

/** Decodes the RFID data of a CS108, in which a packet can continue in the next frame. */
export const createCs108PacketDecoder = ({ onTag, onMessage, onFramesLost }) => {
  let partialPacket = NO_BYTES;
  let previousSequenceNumber = null;

  const discardPartialPacket = () => {
    partialPacket = NO_BYTES;
  };

  const decodeData = (data, sequenceNumber) => {
    const lostFrameCount = countSkippedNumbers(previousSequenceNumber, sequenceNumber);
    previousSequenceNumber = sequenceNumber;
    if (lostFrameCount > 0) onFramesLost(lostFrameCount);

    const isContinuation = partialPacket.length > 0 && lostFrameCount === 0;
    const bytes = isContinuation ? Buffer.concat([partialPacket, data]) : data;
    discardPartialPacket();

    let offset = 0;
    while (bytes.length - offset >= HEADER_LENGTH) {
      const packetLength = getPacketLength(bytes, offset);
      if (packetLength > MAX_PACKET_LENGTH) return;
      if (offset + packetLength > bytes.length) break;
      decodePacket(bytes.slice(offset, offset + packetLength), onTag, onMessage);
      offset += packetLength;
    }
    if (offset < bytes.length) partialPacket = Buffer.from(bytes.slice(offset));
  };

  return { decodeData, discardPartialPacket };
};
