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
  /** Returns each register write as `address=value`, in hexadecimal. */
  const formatWrites = frames =>
    frames
      .map(hex => Buffer.from(hex, 'hex'))
      .map(frame => `${frame.readUInt16LE(12).toString(16)}=${frame.readUInt32LE(14).toString(16)}`)
      .join(' ');

  it('sets the power in tenths of a dBm', async () => {
    const frames = await recordFrames('cs108', reader => reader.setPower(5));

    expect(frames).toEqual(['A7B30AC28237000080027001060732000000']);
  });

  it('starts a continuous inventory with dynamic Q and compact reports', async () => {
    const frames = await recordFrames('cs108', reader => reader.startInventory());

    expect(formatWrites(frames)).toBe(
      '700=ffff 705=0 800=0 801=0 900=0 902=3 903=40f7 905=1 901=4040003 f000=f'
    );
  });

  it('starts a search with a Select on the whole EPC', async () => {
    const frames = await recordFrames('cs108', reader => reader.startTagSearch(TARGET_EPC));

    expect(formatWrites(frames)).toBe(
      '700=ffff 705=0 900=180 902=0 903=0 904=5 905=3 800=0 801=9 802=1 803=20 804=60 ' +
        '805=22221111 806=44443333 807=66665555 901=1e04000 f000=f'
    );
  });
});

describe('CS710S commands', () => {
  /** Returns each command's code and payload, without its sequence number and length. */
  const formatCommands = frames =>
    frames.map(hex => `${hex.slice(24, 28)} ${hex.slice(34)}`.trim());

  it('sets the power in hundredths of a dBm', async () => {
    const frames = await recordFrames('cs710s', reader => reader.setPower(5));

    expect(formatCommands(frames)).toEqual(['9A06 0130330201F4']);
  });

  it('starts a compact inventory with dynamic Q', async () => {
    const frames = await recordFrames('cs710s', reader => reader.startInventory());

    expect(formatCommands(frames)).toEqual([
      '9A06 0131400100',
      '9A06 01303509000630F70000000801',
      '10A2',
    ]);
  });

  it('starts a search with a Select on the whole EPC', async () => {
    const frames = await recordFrames('cs710s', reader => reader.startTagSearch(TARGET_EPC));

    expect(formatCommands(frames)).toEqual([
      '9A06 01303509006630F70000000801',
      '9A06 0131410101',
      '9A06 0131420400000020',
      '9A06 0131460160',
      `9A06 01314720${TARGET_EPC.padEnd(64, '0')}`,
      '9A06 0131670104',
      '9A06 0131680100',
      '9A06 0131690100',
      '9A06 0131400101',
      '10A6',
    ]);
  });
});
