import { Buffer } from 'buffer';

import { decodeTagRecords } from '../gen2';
import { countSkippedNumbers, MESSAGE } from '../messages';

// A packet is: prefix (2), code (2), sequence number (1), payload length (2), payload.
const HEADER_LENGTH = 7;
const STATUS_OFFSET = HEADER_LENGTH + 6;
const PREFIX = { REPLY: 0x51e2, REPORT: 0x49dc };
const REPORT = { TAGS: 0x3006, OPERATION_COMPLETE: 0x3008 };

const COMPACT_FORMAT = {
  recordOffset: HEADER_LENGTH + 6,
  rssiLength: 2,
  readRssi: (bytes, offset) => bytes.readInt16BE(offset) / 100,
};

/**
 * Decodes the RFID data of a CS710S. Its largest packet fits in one frame, so an incomplete packet
 * is discarded. Frames have no reliable sequence number; reports do.
 */
export const createCs710sPacketDecoder = ({ onTag, onMessage, onFramesLost }) => {
  let previousSequenceNumber = null;

  const decodePacket = packet => {
    const prefix = packet.readUInt16BE(0);
    const code = packet.readUInt16BE(2);
    const sequenceNumber = packet[4];
    if (prefix === PREFIX.REPLY) {
      const payload = Buffer.from(packet.slice(HEADER_LENGTH));
      onMessage({ type: MESSAGE.COMMAND_REPLY, code, sequenceNumber, payload });
    }
    if (prefix !== PREFIX.REPORT) return;

    const lostReportCount = countSkippedNumbers(previousSequenceNumber, sequenceNumber);
    previousSequenceNumber = sequenceNumber;
    if (lostReportCount > 0) onFramesLost(lostReportCount);

    if (code === REPORT.TAGS) {
      decodeTagRecords(packet, COMPACT_FORMAT, onTag);
    } else if (code === REPORT.OPERATION_COMPLETE && packet.length >= STATUS_OFFSET + 2) {
      onMessage({ type: MESSAGE.OPERATION_END, status: packet.readUInt16BE(STATUS_OFFSET) });
    }
  };

  const decodeData = data => {
    let offset = 0;
    while (data.length - offset >= HEADER_LENGTH) {
      const packetEnd = offset + HEADER_LENGTH + data.readUInt16BE(offset + 5);
      if (packetEnd > data.length) return;
      decodePacket(data.slice(offset, packetEnd));
      offset = packetEnd;
    }
  };

  return { decodeData };
};
