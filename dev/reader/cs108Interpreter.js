import {
  calculateTagCrc,
  encodeBigEndian,
  encodeLittleEndian,
  encodeTagId,
  encodeVariantSuffix,
  formatHex,
  formatWord,
  packRecords,
  parseHex,
} from './encoding';
import { assertProtocol } from './faults';
import { readMasks } from './selects';

const ABORT_COMMAND = '4003000000000000';
const ABORT_REPLY = parseHex('4003 BFFC BFFC BFFC');
const OPERATION_REGISTER = 0xf000;
const FOUR_RECORD_LENGTH = 60;
// The documented 2 s, less an allowance for timer granularity.
const MIN_DELAY_AFTER_ABORT_MS = 1950;

// Everything else is refused, which covers the channel, PLL and listen-before-talk registers.
const WRITABLE_RANGES = [
  [0x0500, 0x0500],
  [0x0700, 0x0701],
  [0x0705, 0x0706],
  [0x0800, 0x080c],
  [0x0900, 0x0905],
  [0x0b60, 0x0b60],
];

const encodeRssi = rssi => {
  const microvolts = 10 ** ((rssi + 106.98) / 20);
  const exponent = Math.floor(Math.log2(microvolts));
  return exponent * 8 + Math.round((microvolts / 2 ** exponent - 1) * 8);
};

const encodeHeader = (firstByte, flags, type, length) => [
  firstByte,
  flags,
  ...encodeLittleEndian(type, 2),
  ...encodeLittleEndian(length, 4),
];

const encodeWordPacket = (type, words) => [
  ...encodeHeader(0x02, 0, type, words.length),
  ...words.flatMap(word => encodeLittleEndian(word, 4)),
];

const encodeCommandBegin = operation => encodeWordPacket(0x8000, [operation, 0]);

const encodeCommandEnd = status => encodeWordPacket(0x8001, [0, status]);

export const encodeCompactReports = reads =>
  packRecords(
    reads.map(({ epc, rssi }) => [...encodeTagId(epc), encodeRssi(rssi)]),
    FOUR_RECORD_LENGTH
  ).map(records => [...encodeHeader(0x04, 0, 0x8005, records.length), ...records]);

export const encodeNormalReport = ({ epc, rssi }) => {
  const tagId = encodeTagId(epc);
  const measurements = [0, 0, 0, 0, 0, encodeRssi(rssi), 0, 0, 0, 0, 0, 0];
  const body = [...measurements, ...tagId, ...encodeBigEndian(calculateTagCrc(tagId), 2)];
  const padding = Array(-body.length & 3).fill(0);
  const header = encodeHeader(0x03, padding.length << 6, 0x8005, Math.ceil(body.length / 4));
  return [...header, ...body, ...padding];
};

/** @returns {import('./rfidModule').CommandInterpreter} */
export const createCs108Interpreter = ({ firmwareVersion = '2.6.45', variant }) => {
  const oemWords = {
    0x02: variant.number,
    0x8e: encodeVariantSuffix(variant.suffix),
    0x8f: variant.isLocked ? 0xaa : 0,
  };
  const registers = new Map([['0706', 300]]);
  let hasLinkProfile = false;

  // The select and algorithm registers exist once per value of their index register.
  const getKey = address => {
    const isBanked =
      (address > 0x0800 && address <= 0x080c) || (address > 0x0902 && address <= 0x0905);
    if (!isBanked) return formatWord(address);
    return `${formatWord(address)}/${registers.get(address < 0x0900 ? '0800' : '0902') ?? 0}`;
  };

  const getRegister = address => registers.get(getKey(address)) ?? 0;

  const readSelect = index => {
    const getValue = address => registers.get(`${formatWord(address)}/${index}`) ?? 0;
    const words = Array.from({ length: 8 }, (_, wordIndex) => getValue(0x0805 + wordIndex));
    return {
      isEnabled: (getValue(0x0801) & 1) === 1,
      target: (getValue(0x0801) >> 1) & 7,
      action: (getValue(0x0801) >> 4) & 7,
      bank: getValue(0x0802),
      bitOffset: getValue(0x0803),
      bitCount: getValue(0x0804),
      bytes: words.flatMap(word => encodeLittleEndian(word, 4)),
    };
  };

  const getMasks = () => {
    if (((getRegister(0x0900) >> 7) & 3) !== 3) return null;
    const selects = Array.from({ length: 8 }, (_, index) => readSelect(index));
    const isSelectIssued = getRegister(0x0901) & (1 << 14) && selects[0].isEnabled;
    assertProtocol(isSelectIssued, 'the query requires SL without a Select');
    return readMasks(selects.filter(select => select.isEnabled));
  };

  const runOperation = operation => {
    const begin = encodeCommandBegin(operation);
    if (operation === 0x0f) {
      assertProtocol(hasLinkProfile, 'inventory before the link profile is applied');
      assertProtocol(getRegister(0x0700) === 0xffff, 'inventory is not continuous');
      assertProtocol(registers.has(`0903/${getRegister(0x0901) & 0x3f}`), 'algorithm has no Q');
      return { action: 'start', masks: getMasks(), packets: [begin] };
    }
    if (operation === 0x03) {
      const address = getRegister(0x0500);
      const word = encodeWordPacket(0x3007, [address, oemWords[address] ?? 0]);
      return { packets: [[...begin, ...word, ...encodeCommandEnd(0)]] };
    }
    assertProtocol(operation === 0x19, `prohibited operation ${formatWord(operation)}`);
    hasLinkProfile = true;
    return { packets: [[...begin, ...encodeCommandEnd(0)]] };
  };

  const writeRegister = (address, value, idleTimeMs) => {
    const name = formatWord(address);
    const isWritable = WRITABLE_RANGES.some(([first, last]) => address >= first && address <= last);
    assertProtocol(isWritable, `prohibited write to register ${name}`);
    const maxValue = { 0x0700: 0xffff, 0x0706: 300, 0x0804: 255 }[address] ?? Infinity;
    assertProtocol(value <= maxValue, `prohibited value ${value} for register ${name}`);
    assertProtocol(idleTimeMs >= MIN_DELAY_AFTER_ABORT_MS, `write ${idleTimeMs} ms after an abort`);
    registers.set(getKey(address), value);
    return { packets: [] };
  };

  const readRegister = address => {
    const [major, minor, patch] = firmwareVersion.split('.').map(Number);
    const value = address === 0 ? (major << 24) | (minor << 12) | patch : getRegister(address);
    return {
      packets: [[0x70, 0, ...encodeLittleEndian(address, 2), ...encodeLittleEndian(value, 4)]],
    };
  };

  const isCompact = () => (getRegister(0x0901) & (1 << 26)) !== 0;

  return {
    interpretCommand: (command, { isRunning, idleTimeMs }) => {
      const hex = formatHex(command);
      if (hex === ABORT_COMMAND) return { action: 'stop', packets: [ABORT_REPLY] };
      assertProtocol(/^700[01].{12}$/.test(hex), `malformed command ${hex}`);
      assertProtocol(!isRunning, `command ${hex} during an operation`);

      const address = command.readUInt16LE(2);
      const value = command.readUInt32LE(4);
      if (command[1] === 0) return readRegister(address);
      if (address === OPERATION_REGISTER) return runOperation(value);
      return writeRegister(address, value, idleTimeMs);
    },
    encodeReports: reads =>
      isCompact() ? encodeCompactReports(reads) : reads.map(encodeNormalReport),
    encodeKeepAlive: () => encodeWordPacket(0x8007, []),
    encodeFailure: isAntennaError => encodeCommandEnd(isAntennaError ? 0x0309 : 0x0306),
    encodeStopReports: () => [],
    getPowerDbm: () => getRegister(0x0706) / 10,
  };
};
