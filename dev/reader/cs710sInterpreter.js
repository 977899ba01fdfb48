import { Buffer } from 'buffer';

import {
  encodeBigEndian,
  encodeTagId,
  encodeVariantSuffix,
  formatHex,
  formatWord,
  packRecords,
} from './encoding';
import { assertProtocol } from './faults';
import { readMasks } from './selects';

const CODE = { WRITE: 0x9a06, READ: 0x1471, START: 0x10a2, START_SELECT: 0x10a6, STOP: 0x10ae };
const MAX_RECORDS_LENGTH = 225;
const POWER_ON_RF_MODE = 244;
const ETSI_RF_MODES = [241, 342];
const TIMESTAMP = [0, 0, 0, 0];

// Everything else is refused, which covers the country, power boost and persistent registers.
const WRITABLE_RANGES = [
  [0x3030, 0x303f],
  [0x3140, 0x3265],
  [0x3270, 0x3284],
  [0x3900, 0x3908],
];

const encodePacket = (prefix, code, sequenceNumber, payload) => [
  ...encodeBigEndian(prefix, 2),
  ...encodeBigEndian(code, 2),
  sequenceNumber,
  ...encodeBigEndian(payload.length, 2),
  ...payload,
];

const encodeRecord = ({ epc, rssi }) => [
  ...encodeTagId(epc),
  ...encodeBigEndian(Math.round(rssi * 100) & 0xffff, 2),
];

/** @returns {import('./rfidModule').CommandInterpreter} */
export const createCs710sInterpreter = ({ firmwareVersion = '2.1.2', variant }) => {
  const memory = Buffer.alloc(0xf000);
  memory.write(firmwareVersion, 0x0008, 'ascii');
  memory.writeUInt16BE(1, 0x3014);
  memory.writeUInt16BE(3000, 0x3033);
  memory.writeUInt16BE(POWER_ON_RF_MODE, 0x303e);
  memory.writeUInt32BE(variant.number, 0xef98);
  memory.writeUInt32BE(encodeVariantSuffix(variant.suffix), 0xefac);
  let reportSequenceNumber = 0xfa;
  let startCode = CODE.START;

  const encodeReport = (code, payload) => {
    reportSequenceNumber = (reportSequenceNumber + 1) % 256;
    return encodePacket(0x49dc, code, reportSequenceNumber, [...TIMESTAMP, ...payload]);
  };

  const encodeCompletion = status =>
    encodeReport(0x3008, [...encodeBigEndian(startCode, 2), ...encodeBigEndian(status, 2)]);

  const readSelect = index => {
    const block = memory.slice(0x3140 + 42 * index);
    return {
      isEnabled: block[0] === 1,
      bank: block[1],
      bitOffset: block.readUInt32BE(2),
      bitCount: block[6],
      bytes: block.slice(7, 39),
      target: block[39],
      action: block[40],
    };
  };

  const getMasks = () => {
    if (((memory.readUInt32BE(0x3035) >> 21) & 3) !== 3) return null;
    const selects = Array.from({ length: 7 }, (_, index) => readSelect(index));
    const isSelectIssued = startCode === CODE.START_SELECT && selects[0].isEnabled;
    assertProtocol(isSelectIssued, 'the query requires SL without a Select');
    return readMasks(selects.filter(select => select.isEnabled));
  };

  const accessRegister = (code, payload) => {
    assertProtocol(payload[0] === 1, `register count ${payload[0]} is not simulated`);
    const address = payload.readUInt16BE(1);
    const endAddress = address + payload[3];
    if (code === CODE.READ) return [...memory.slice(address, endAddress)];

    const name = formatWord(address);
    const isWritable = WRITABLE_RANGES.some(
      ([first, last]) => address >= first && endAddress <= last + 1
    );
    assertProtocol(isWritable, `prohibited write to register ${name}`);
    assertProtocol(payload.length === 4 + payload[3], `wrong data length for register ${name}`);
    payload.copy(memory, address, 4);
    assertProtocol(memory.readUInt16BE(0x3033) <= 3000, 'prohibited value for register 3033');
    return [0];
  };

  const interpretCommand = (command, { isRunning }) => {
    const hex = formatHex(command);
    const isWellFormed = hex.startsWith('80B3') && command.length === 7 + command.readUInt16BE(5);
    assertProtocol(isWellFormed, `malformed command ${hex}`);
    const code = command.readUInt16BE(2);
    assertProtocol(Object.values(CODE).includes(code), `prohibited command ${formatWord(code)}`);
    const encodeReply = (payload = []) => encodePacket(0x51e2, code, command[4], payload);

    if (code === CODE.STOP) return { action: 'stop', packets: [encodeReply()] };
    assertProtocol(!isRunning, `command ${hex} during an operation`);
    if (code === CODE.READ || code === CODE.WRITE) {
      return { packets: [encodeReply(accessRegister(code, command.slice(7)))] };
    }
    assertProtocol(memory[0x3030] === 1, 'inventory before the antenna is enabled');
    const rfMode = memory.readUInt16BE(0x303e);
    const fitsBand = variant.number !== 1 || ETSI_RF_MODES.includes(rfMode);
    assertProtocol(fitsBand, `inventory in RF mode ${rfMode} on variant -1`);
    startCode = code;
    return { action: 'start', masks: getMasks(), packets: [encodeReply()] };
  };

  return {
    interpretCommand,
    encodeReports: reads =>
      packRecords(reads.map(encodeRecord), MAX_RECORDS_LENGTH).map(records =>
        encodeReport(0x3006, [0, 0, ...records])
      ),
    encodeKeepAlive: () => encodeReport(0x3007, [0, 1]),
    encodeFailure: isAntennaError => encodeCompletion(isAntennaError ? 0x0012 : 0x000d),
    encodeStopReports: () => [encodeCompletion(0)],
    getPowerDbm: () => memory.readUInt16BE(0x3033) / 100,
  };
};
