import { Buffer } from 'buffer';

import { AppError } from '../../domain/AppError';
import { STOP_ATTEMPT_COUNT } from '../commandQueue';
import { createFaultError, READER_ERROR } from '../errors';
import { getSelectAction, SELECT } from '../gen2';
import { MESSAGE } from '../messages';
import { SelectUsage } from '../searches';
import { formatVariant } from '../variant';

// Every register that the driver addresses. None of them holds a channel or region setting.
const REGISTER = {
  FIRMWARE_VERSION: 0x0000,
  OEM_ADDRESS: 0x0500,
  ANTENNA_CYCLE_COUNT: 0x0700,
  ANTENNA_INDEX: 0x0701,
  DWELL_TIME: 0x0705,
  POWER: 0x0706,
  SELECT_INDEX: 0x0800,
  SELECT_CONFIGURATION: 0x0801,
  MASK_BANK: 0x0802,
  MASK_BIT_OFFSET: 0x0803,
  MASK_BIT_COUNT: 0x0804,
  MASK: 0x0805,
  QUERY: 0x0900,
  INVENTORY_CONFIGURATION: 0x0901,
  ALGORITHM_INDEX: 0x0902,
  Q_PARAMETERS: 0x0903,
  QUERY_RETRY_COUNT: 0x0904,
  ROUND_OPTIONS: 0x0905,
  LINK_PROFILE: 0x0b60,
  OPERATION: 0xf000,
};

const OPERATION = { READ_OEM_WORD: 0x03, INVENTORY: 0x0f, APPLY_LINK_PROFILE: 0x19 };
const ACCESS = { READ: 0, WRITE: 1 };
const ALGORITHM = { FIXED_Q: 0, DYNAMIC_Q: 3 };
const ROUND_FLAG = { TOGGLE_TARGET: 1, REPEAT_UNTIL_EMPTY: 2 };
const INVENTORY_FLAG = { ISSUE_SELECT: 1 << 14, CRC_ERROR_READS: 1 << 18, COMPACT: 1 << 26 };
const ABORT_COMMAND = [0x40, 0x03, 0, 0, 0, 0, 0, 0];
const QUERY_SELECTED_TAGS = 3 << 7;
// Threshold multiplier 4, Q from 0 to 15, initially 7.
const DYNAMIC_Q_PARAMETERS = 0x40f7;
const LONGEST_RANGE_PROFILE = 1;
const OEM_ADDRESS = { VARIANT_NUMBER: 0x02, VARIANT_SUFFIX: 0x8e, CHANNEL_LOCK: 0x8f };
const CHANNELS_LOCKED = 0xaa;
// Normal reports overrun the Bluetooth link with a shorter delay per tag.
const SEARCH_TAG_DELAY_MS = 30;
// Version 2.6.10 is the first with correct compact reports.
const MIN_FIRMWARE_VERSION = (2 << 24) | (6 << 12) | 10;
const REGISTER_DELAY_AFTER_STOP_MS = 2000;

const CONTINUOUS_SETTINGS = [
  [REGISTER.ANTENNA_CYCLE_COUNT, 0xffff],
  [REGISTER.DWELL_TIME, 0],
];

const DYNAMIC_Q_SETTINGS = [
  [REGISTER.ALGORITHM_INDEX, ALGORITHM.DYNAMIC_Q],
  [REGISTER.Q_PARAMETERS, DYNAMIC_Q_PARAMETERS],
  [REGISTER.ROUND_OPTIONS, ROUND_FLAG.TOGGLE_TARGET],
];

const FIXED_Q_SETTINGS = [
  [REGISTER.ALGORITHM_INDEX, ALGORITHM.FIXED_Q],
  [REGISTER.Q_PARAMETERS, 0],
  [REGISTER.QUERY_RETRY_COUNT, 5],
  [REGISTER.ROUND_OPTIONS, ROUND_FLAG.TOGGLE_TARGET | ROUND_FLAG.REPEAT_UNTIL_EMPTY],
];

const MANY_TAGS_CONFIGURATION =
  ALGORITHM.DYNAMIC_Q | INVENTORY_FLAG.CRC_ERROR_READS | INVENTORY_FLAG.COMPACT;
const ONE_TAG_CONFIGURATION = ALGORITHM.FIXED_Q | (SEARCH_TAG_DELAY_MS << 20);

const getDisabledSelectSettings = index => [
  [REGISTER.SELECT_INDEX, index],
  [REGISTER.SELECT_CONFIGURATION, 0],
];

const INVENTORY_SETTINGS = [
  ...CONTINUOUS_SETTINGS,
  ...getDisabledSelectSettings(0),
  [REGISTER.QUERY, 0],
  ...DYNAMIC_Q_SETTINGS,
  [REGISTER.INVENTORY_CONFIGURATION, MANY_TAGS_CONFIGURATION],
];

const getSelectSettings = ({ bitOffset, bitCount, bytes }, index) => {
  const paddedMask = Buffer.from([...bytes, 0, 0, 0]);
  const action = getSelectAction(index);
  return [
    [REGISTER.SELECT_INDEX, index],
    [REGISTER.SELECT_CONFIGURATION, 1 | (SELECT.TARGET_SL_FLAG << 1) | (action << 4)],
    [REGISTER.MASK_BANK, SELECT.EPC_BANK],
    [REGISTER.MASK_BIT_OFFSET, bitOffset],
    [REGISTER.MASK_BIT_COUNT, bitCount],
    ...Array.from({ length: Math.ceil(bytes.length / 4) }, (_, wordIndex) => [
      REGISTER.MASK + wordIndex,
      paddedMask.readUInt32LE(wordIndex * 4),
    ]),
  ];
};

const getSearchSettings = ({ masks, hasOneTag }) => [
  ...CONTINUOUS_SETTINGS,
  [REGISTER.QUERY, QUERY_SELECTED_TAGS],
  ...(hasOneTag ? FIXED_Q_SETTINGS : DYNAMIC_Q_SETTINGS),
  ...masks.flatMap(getSelectSettings),
  [
    REGISTER.INVENTORY_CONFIGURATION,
    INVENTORY_FLAG.ISSUE_SELECT | (hasOneTag ? ONE_TAG_CONFIGURATION : MANY_TAGS_CONFIGURATION),
  ],
];

const encodeAccess = (access, address, value = 0) => {
  const command = Buffer.from([0x70, access, 0, 0, 0, 0, 0, 0]);
  command.writeUInt16LE(address, 2);
  command.writeUInt32LE(value, 4);
  return command;
};

const matchType = type => message => message.type === type;

/** @returns {import('../models').CommandSet} */
export const createCs108Commands = ({ sendCommand, waitForDelay }) => {
  let stoppedAt = -Infinity;
  const selects = new SelectUsage();

  const writeRegisters = async settings => {
    await waitForDelay(stoppedAt + REGISTER_DELAY_AFTER_STOP_MS - performance.now());
    for (const [address, value] of settings) {
      await sendCommand({ data: encodeAccess(ACCESS.WRITE, address, value) });
    }
  };

  const runOperation = async operation => {
    const { reply, messages } = await sendCommand({
      data: encodeAccess(ACCESS.WRITE, REGISTER.OPERATION, operation),
      isReply: matchType(MESSAGE.OPERATION_END),
    });
    if (reply.status !== 0) throw createFaultError(reply.status);
    return messages;
  };

  const readOemWord = async address => {
    await writeRegisters([[REGISTER.OEM_ADDRESS, address]]);
    const words = (await runOperation(OPERATION.READ_OEM_WORD)).filter(matchType(MESSAGE.OEM_WORD));
    return words.find(word => word.address === address)?.value ?? null;
  };

  const sendAbort = () =>
    sendCommand({
      data: ABORT_COMMAND,
      isReply: matchType(MESSAGE.ABORT_REPLY),
      attemptCount: STOP_ATTEMPT_COUNT,
    });

  const readFirmwareVersion = async () => {
    const { reply } = await sendCommand({
      data: encodeAccess(ACCESS.READ, REGISTER.FIRMWARE_VERSION),
      isReply: matchType(MESSAGE.REGISTER_VALUE),
    });
    const version = [reply.value >>> 24, (reply.value >> 12) & 0xfff, reply.value & 0xfff].join(
      '.'
    );
    if (reply.value < MIN_FIRMWARE_VERSION) {
      const message = `RFID firmware must be 2.6.10 or later, received ${version}`;
      throw new AppError(READER_ERROR.FIRMWARE_OUTDATED, message, { details: { version } });
    }
    return version;
  };

  return {
    initialize: async () => {
      await sendAbort();
      const firmwareVersion = await readFirmwareVersion();
      const variantNumber = await readOemWord(OEM_ADDRESS.VARIANT_NUMBER);
      const suffixWord = await readOemWord(OEM_ADDRESS.VARIANT_SUFFIX);
      const lockWord = await readOemWord(OEM_ADDRESS.CHANNEL_LOCK);
      await writeRegisters([
        [REGISTER.ANTENNA_INDEX, 0],
        [REGISTER.LINK_PROFILE, LONGEST_RANGE_PROFILE],
      ]);
      await runOperation(OPERATION.APPLY_LINK_PROFILE);
      return {
        firmwareVersion,
        variant: formatVariant(variantNumber, suffixWord),
        areChannelsLocked: lockWord === null ? null : lockWord === CHANNELS_LOCKED,
      };
    },
    setPower: powerDbm => writeRegisters([[REGISTER.POWER, Math.round(powerDbm * 10)]]),
    configureInventory: () => writeRegisters(INVENTORY_SETTINGS),
    configureSearch: search =>
      writeRegisters([
        ...selects.listStaleIndexes(search).flatMap(getDisabledSelectSettings),
        ...getSearchSettings(search),
      ]),
    startOperation: () =>
      sendCommand({
        data: encodeAccess(ACCESS.WRITE, REGISTER.OPERATION, OPERATION.INVENTORY),
        isReply: matchType(MESSAGE.OPERATION_BEGIN),
        attemptCount: 1,
      }),
    stopOperation: async () => {
      await sendAbort();
      stoppedAt = performance.now();
    },
  };
};
