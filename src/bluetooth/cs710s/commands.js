import { STOP_ATTEMPT_COUNT } from '../commandQueue';
import { createFaultError } from '../errors';
import { encodeBigEndian } from '../frames';
import { getSelectAction, SELECT } from '../gen2';
import { MESSAGE } from '../messages';
import { SelectUsage } from '../searches';
import { formatVariant } from '../variant';

// Every register that the driver addresses. It only reads the first four; the rest are volatile.
const REGISTER = {
  FIRMWARE_VERSION: 0x0008,
  COUNTRY_INDEX: 0x3014,
  VARIANT_NUMBER: 0xef98,
  VARIANT_SUFFIX: 0xefac,
  ANTENNA_ENABLED: 0x3030,
  DWELL_TIME: 0x3031,
  POWER: 0x3033,
  ROUND_CONTROL: 0x3035,
  RF_MODE: 0x303e,
  SELECT_ENABLED: 0x3140,
  MASK_BANK: 0x3141,
  MASK_BIT_OFFSET: 0x3142,
  MASK_BIT_COUNT: 0x3146,
  MASK: 0x3147,
  SELECT_TARGET: 0x3167,
  SELECT_ACTION: 0x3168,
  SELECT_DELAY: 0x3169,
  BANK_READ_ENABLED: 0x3270,
  DUPLICATE_SUPPRESSION: 0x3900,
  ENABLED_EVENTS: 0x3906,
  PACKET_DELAY: 0x3908,
};

const COMMAND_PREFIX = [0x80, 0xb3];
const COMMAND = {
  WRITE: 0x9a06,
  READ: 0x1471,
  START_INVENTORY: 0x10a2,
  START_INVENTORY_WITH_SELECT: 0x10a6,
  STOP: 0x10ae,
};

const SELECT_BLOCK_LENGTH = 42;
const BANK_READ_BLOCK_LENGTH = 7;
const LATER_SELECT_INDEXES = [1, 2, 3, 4, 5, 6];
const BANK_READ_INDEXES = [0, 1, 2];
const FIRMWARE_VERSION_LENGTH = 32;
const MASK_LENGTH = 32;
const DWELL_TIME_MS = 2000;
const PACKET_DELAY_MS = 4;
const OPERATION_END_TIMEOUT_MS = 500;
const KEEP_ALIVE_AND_TAG_RATE_EVENTS = 0b1001;
// Gen2 session S0; Q from 0 to 15, initially 7; a full Query after each change of Q.
const DYNAMIC_Q_CONTROL = 0x000630f7;
const QUERY_SELECTED_TAGS = 3 << 21;
const EMPTY_QUERIES_PER_ROUND = 8;
const TOGGLE_TARGET = 1;

// Addresses count bytes, so one write also sets the two registers after ROUND_CONTROL.
const getRoundSetting = control => [
  REGISTER.ROUND_CONTROL,
  [...encodeBigEndian(control, 4), ...encodeBigEndian(EMPTY_QUERIES_PER_ROUND, 4), TOGGLE_TARGET],
];

// Variant -1 transmits at 865 to 868 MHz, which has modes of its own.
const ETSI_VARIANT_NUMBER = 1;

/** Returns the mode that the vendor's SDK chooses. Firmware 2.1.1 renumbered the modes. */
const getRfMode = (firmwareVersion, variantNumber) => {
  const [major, minor, patch] = firmwareVersion.match(/\d+/g)?.map(Number) ?? [];
  const hasNewNumbers = (major - 2 || minor - 1 || patch - 1) >= 0;
  if (variantNumber === ETSI_VARIANT_NUMBER) return hasNewNumbers ? 342 : 241;
  return hasNewNumbers ? 343 : 244;
};

const getDisabledSelectSetting = index => [
  REGISTER.SELECT_ENABLED + index * SELECT_BLOCK_LENGTH,
  [0],
];

const INITIAL_SETTINGS = [
  [REGISTER.ANTENNA_ENABLED, [1]],
  [REGISTER.DWELL_TIME, encodeBigEndian(DWELL_TIME_MS, 2)],
  [REGISTER.DUPLICATE_SUPPRESSION, [0]],
  [REGISTER.ENABLED_EVENTS, encodeBigEndian(KEEP_ALIVE_AND_TAG_RATE_EVENTS, 2)],
  [REGISTER.PACKET_DELAY, [PACKET_DELAY_MS]],
  ...LATER_SELECT_INDEXES.map(getDisabledSelectSetting),
  ...BANK_READ_INDEXES.map(index => [
    REGISTER.BANK_READ_ENABLED + index * BANK_READ_BLOCK_LENGTH,
    [0],
  ]),
];

const INVENTORY_SETTINGS = [getDisabledSelectSetting(0), getRoundSetting(DYNAMIC_Q_CONTROL)];

const getSelectSettings = ({ bitOffset, bitCount, bytes }, index) =>
  [
    [REGISTER.MASK_BANK, [SELECT.EPC_BANK]],
    [REGISTER.MASK_BIT_OFFSET, encodeBigEndian(bitOffset, 4)],
    [REGISTER.MASK_BIT_COUNT, [bitCount]],
    [REGISTER.MASK, Array.from({ length: MASK_LENGTH }, (_, byteIndex) => bytes[byteIndex] ?? 0)],
    [REGISTER.SELECT_TARGET, [SELECT.TARGET_SL_FLAG]],
    [REGISTER.SELECT_ACTION, [getSelectAction(index)]],
    [REGISTER.SELECT_DELAY, [0]],
    [REGISTER.SELECT_ENABLED, [1]],
  ].map(([address, value]) => [address + index * SELECT_BLOCK_LENGTH, value]);

const getSearchSettings = ({ masks }) => [
  getRoundSetting(DYNAMIC_Q_CONTROL | QUERY_SELECTED_TAGS),
  ...masks.flatMap(getSelectSettings),
];

const isOperationEnd = message => message.type === MESSAGE.OPERATION_END;

/** @returns {import('../models').CommandSet} */
export const createCs710sCommands = ({ sendCommand, waitForMessage }) => {
  let lastSequenceNumber = 0;
  let startCode = COMMAND.START_INVENTORY;
  const selects = new SelectUsage();

  const buildCommand = (code, payload = []) => {
    const sequenceNumber = (lastSequenceNumber + 1) & 0xff;
    lastSequenceNumber = sequenceNumber;
    const header = [...COMMAND_PREFIX, ...encodeBigEndian(code, 2), sequenceNumber];
    return {
      data: [...header, ...encodeBigEndian(payload.length, 2), ...payload],
      isReply: message => message.code === code && message.sequenceNumber === sequenceNumber,
    };
  };

  const accessRegister = async (code, address, byteCount, bytes = []) => {
    const registerCount = 1;
    const payload = [registerCount, ...encodeBigEndian(address, 2), byteCount, ...bytes];
    const { reply } = await sendCommand(buildCommand(code, payload));
    return reply.payload;
  };

  const readRegister = (address, byteCount) => accessRegister(COMMAND.READ, address, byteCount);

  const readNumber = async (address, byteCount) => {
    const bytes = await readRegister(address, byteCount);
    return bytes.length < byteCount ? null : bytes.readUIntBE(0, byteCount);
  };

  const writeRegisters = async settings => {
    for (const [address, bytes] of settings) {
      const [status] = await accessRegister(COMMAND.WRITE, address, bytes.length, bytes);
      if (status) throw createFaultError(status);
    }
  };

  return {
    initialize: async () => {
      await sendCommand({ ...buildCommand(COMMAND.STOP), attemptCount: STOP_ATTEMPT_COUNT });
      const versionBytes = await readRegister(REGISTER.FIRMWARE_VERSION, FIRMWARE_VERSION_LENGTH);
      const firmwareVersion = versionBytes.toString('latin1').split('\0')[0];
      const regionCode = await readNumber(REGISTER.COUNTRY_INDEX, 2);
      const variantNumber = await readNumber(REGISTER.VARIANT_NUMBER, 4);
      const suffixWord = await readNumber(REGISTER.VARIANT_SUFFIX, 4);
      const rfMode = getRfMode(firmwareVersion, variantNumber);
      await writeRegisters([...INITIAL_SETTINGS, [REGISTER.RF_MODE, encodeBigEndian(rfMode, 2)]]);
      return { firmwareVersion, variant: formatVariant(variantNumber, suffixWord), regionCode };
    },
    setPower: powerDbm =>
      writeRegisters([[REGISTER.POWER, encodeBigEndian(Math.round(powerDbm * 100), 2)]]),
    configureInventory: () => {
      startCode = COMMAND.START_INVENTORY;
      return writeRegisters(INVENTORY_SETTINGS);
    },
    configureSearch: search => {
      startCode = COMMAND.START_INVENTORY_WITH_SELECT;
      return writeRegisters([
        ...selects.listStaleIndexes(search).map(getDisabledSelectSetting),
        ...getSearchSettings(search),
      ]);
    },
    startOperation: () => sendCommand({ ...buildCommand(startCode), attemptCount: 1 }),
    stopOperation: async () => {
      const { data, isReply } = buildCommand(COMMAND.STOP);
      const { messages } = await sendCommand({
        data,
        isReply: message => isReply(message) || isOperationEnd(message),
        attemptCount: STOP_ATTEMPT_COUNT,
      });
      // An end report that trails the reply must not be taken for the next operation's.
      if (!messages.some(isOperationEnd)) {
        await waitForMessage(isOperationEnd, OPERATION_END_TIMEOUT_MS);
      }
    },
  };
};
