import {
  advanceUntilSettled,
  connectSimulatedReader,
  recordEvents,
} from '../../dev/testing/simulatedReader';
import { encodeFrame } from './frames';

const TARGET_EPC = '111122223333444455556666';

const recordFrames = async (modelId, callReader) => {
  const { simulation, reader } = await connectSimulatedReader(modelId);
  const frames = recordEvents(simulation.onFrameWritten);
  await advanceUntilSettled(callReader(reader));
  return frames;
};

beforeEach(() => jest.useFakeTimers());

it('refuses to encode an event that rewrites the firmware', () => {
  expect(() => encodeFrame(0xb001)).toThrow('event 0xb001 is not a downlink event');
});

describe('CS108 commands', () => {
  const NAMES_BY_ADDRESS = {
    0x0700: 'antennaCycleCount',
    0x0705: 'dwellTime',
    0x0706: 'power',
    0x0800: 'selectIndex',
    0x0801: 'selectConfiguration',
    0x0802: 'maskBank',
    0x0803: 'maskBitOffset',
    0x0804: 'maskBitCount',
    0x0805: 'maskWord0',
    0x0806: 'maskWord1',
    0x0807: 'maskWord2',
    0x0900: 'query',
    0x0901: 'inventoryConfiguration',
    0x0902: 'algorithmIndex',
    0x0903: 'qParameters',
    0x0904: 'queryRetryCount',
    0x0905: 'roundOptions',
    0xf000: 'operation',
  };

  /** Resolves to each register write as `[name, value]`. */
  const recordWrites = async callReader =>
    (await recordFrames('cs108', callReader))
      .map(hex => Buffer.from(hex, 'hex'))
      .map(frame => [NAMES_BY_ADDRESS[frame.readUInt16LE(12)], frame.readUInt32LE(14)]);

  it('sets the power in tenths of a dBm', async () => {
    expect(await recordWrites(reader => reader.setPower(5))).toEqual([['power', 50]]);
  });

  it('starts a continuous inventory with dynamic Q and compact reports', async () => {
    const writes = await recordWrites(reader => reader.startInventory());

    expect(Object.fromEntries(writes)).toEqual({
      antennaCycleCount: 0xffff,
      dwellTime: 0,
      selectIndex: 0,
      selectConfiguration: 0,
      query: 0,
      algorithmIndex: 3,
      qParameters: 0x40f7,
      roundOptions: 1,
      inventoryConfiguration: 0x4040003,
      operation: 0x0f,
    });
  });

  it('starts a search with a Select on the whole EPC', async () => {
    const writes = await recordWrites(reader => reader.startTagSearch(TARGET_EPC));

    expect(Object.fromEntries(writes)).toEqual({
      antennaCycleCount: 0xffff,
      dwellTime: 0,
      query: 0x180,
      algorithmIndex: 0,
      qParameters: 0,
      queryRetryCount: 5,
      roundOptions: 3,
      selectIndex: 0,
      selectConfiguration: 9,
      maskBank: 1,
      maskBitOffset: 32,
      maskBitCount: 96,
      maskWord0: 0x22221111,
      maskWord1: 0x44443333,
      maskWord2: 0x66665555,
      inventoryConfiguration: 0x1e04000,
      operation: 0x0f,
    });
  });

  it.each([
    ['algorithmIndex', 'qParameters'],
    ['selectIndex', 'selectConfiguration'],
    ['inventoryConfiguration', 'operation'],
  ])('writes %s before %s', async (firstName, secondName) => {
    const writes = await recordWrites(reader => reader.startTagSearch(TARGET_EPC));

    const names = writes.map(([name]) => name);
    expect(names.indexOf(firstName)).toBeLessThan(names.indexOf(secondName));
  });
});

describe('CS710S commands', () => {
  const NAMES_BY_ADDRESS = {
    0x3033: 'power',
    0x3035: 'roundControl',
    0x3140: 'selectEnabled',
    0x3141: 'maskBank',
    0x3142: 'maskBitOffset',
    0x3146: 'maskBitCount',
    0x3147: 'mask',
    0x3167: 'selectTarget',
    0x3168: 'selectAction',
    0x3169: 'selectDelay',
  };
  const NAMES_BY_CODE = { 0x9a06: 'write', 0x10a2: 'startInventory', 0x10a6: 'startWithSelect' };

  const decodeValue = (name, bytes) => {
    if (name === 'mask') return bytes.toString('hex');
    if (name !== 'roundControl') return bytes.readUIntBE(0, bytes.length);
    return {
      control: bytes.readUInt32BE(0),
      emptyQueryCount: bytes.readUInt32BE(4),
      toggleTarget: bytes[8],
    };
  };

  /** Resolves to the written `registers` by name, and the name of the last command. */
  const recordCommands = async callReader => {
    const frames = (await recordFrames('cs710s', callReader)).map(hex => Buffer.from(hex, 'hex'));
    const getCommand = frame => NAMES_BY_CODE[frame.readUInt16BE(12)];
    const registers = {};
    for (const frame of frames.filter(candidate => getCommand(candidate) === 'write')) {
      const name = NAMES_BY_ADDRESS[frame.readUInt16BE(18)];
      registers[name] = decodeValue(name, frame.subarray(21));
    }
    return { registers, lastCommand: getCommand(frames.at(-1)) };
  };

  it('sets the power in hundredths of a dBm', async () => {
    expect((await recordCommands(reader => reader.setPower(5))).registers).toEqual({ power: 500 });
  });

  it('starts a compact inventory with dynamic Q', async () => {
    expect(await recordCommands(reader => reader.startInventory())).toEqual({
      registers: {
        selectEnabled: 0,
        roundControl: { control: 0x0630f7, emptyQueryCount: 8, toggleTarget: 1 },
      },
      lastCommand: 'startInventory',
    });
  });

  it('starts a search with a Select on the whole EPC', async () => {
    expect(await recordCommands(reader => reader.startTagSearch(TARGET_EPC))).toEqual({
      registers: {
        roundControl: { control: 0x6630f7, emptyQueryCount: 8, toggleTarget: 1 },
        maskBank: 1,
        maskBitOffset: 32,
        maskBitCount: 96,
        mask: TARGET_EPC.padEnd(64, '0'),
        selectTarget: 4,
        selectAction: 0,
        selectDelay: 0,
        selectEnabled: 1,
      },
      lastCommand: 'startWithSelect',
    });
  });
});
