import { SIMULATED_DEVICES } from '../../dev/reader';
import {
  advanceUntilSettled,
  createSimulatedReader,
  recordEvents,
} from '../../dev/testing/simulatedReader';
import { formatVariant } from './variant';

const connectVariant = async (modelId, variant, firmwareVersion) => {
  const { simulation, reader } = createSimulatedReader({ firmwareVersion });
  simulation.setVariant(variant);
  const frames = recordEvents(simulation.onFrameWritten);
  await advanceUntilSettled(reader.connect(SIMULATED_DEVICES[modelId].id));
  return { simulation, reader, frames };
};

beforeEach(() => jest.useFakeTimers());

it.each([
  [2, 0, '-2'],
  [2, 0x2a2a5257, '-2 RW'],
  [2, 0x4f464341, '-2 OFCA'],
  [2, 0x20937846, '-2 ZA'],
  [8, 0x2a4a5036, '-8 JP6'],
  [7, 0xffffffff, '-7'],
  [null, null, null],
])('formats variant %s with suffix word %s as %s', (variantNumber, suffixWord, expectedName) => {
  expect(formatVariant(variantNumber, suffixWord)).toBe(expectedName);
});

it.each(['cs108', 'cs710s'])('tells -2 RW from -2 on a %s', async modelId => {
  const { reader } = await connectVariant(modelId, { number: 2, suffix: 'RW' });

  expect(reader.getDetails().variant).toBe('-2 RW');
});

it.each([true, false])('reports areChannelsLocked %s for a CS108', async isLocked => {
  const { reader } = await connectVariant('cs108', { isLocked });

  expect(reader.getDetails().areChannelsLocked).toBe(isLocked);
});

it.each([
  [2, '2.1.1', 343],
  [7, '2.10.0', 343],
  [2, '2.1.0', 244],
  [2, '1.0.250', 244],
  [1, '2.1.2', 342],
  [1, '2.0.9', 241],
])('sets a CS710S-%i with firmware %s to RF mode %i', async (number, version, expectedMode) => {
  const { frames } = await connectVariant('cs710s', { number }, version);

  const writes = frames.map(hex => /9A06.{6}01303E02(.{4})$/.exec(hex)).filter(Boolean);
  expect(writes.map(([, value]) => parseInt(value, 16))).toEqual([expectedMode]);
});

it('reads on a CS710S-1, whose band does not allow the power-on mode', async () => {
  const { simulation, reader } = await connectVariant('cs710s', { number: 1 });

  await advanceUntilSettled(reader.startInventory());

  expect(simulation.isReading()).toBe(true);
});
