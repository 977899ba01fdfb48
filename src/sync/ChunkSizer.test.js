import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';
import { ChunkSizer } from './ChunkSizer';

let sizer;

const transferInTime = durationMs =>
  sizer.transferChunk(Infinity, async () => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  sizer = new ChunkSizer();
});

afterEach(() => jest.useRealTimers());

it('grows to the chunk limit on a fast link', async () => {
  for (let index = 0; index < 5; index += 1) await transferInTime(100);

  expect(sizer.maxRowCount).toBe(limits.maxChunkRowCount);
});

it('keeps its size while a request takes a third of the timeout', async () => {
  await transferInTime(5000);

  expect(sizer.maxRowCount).toBe(1000);
});

it.each([
  ['request_timeout', 100],
  ['network_unavailable', 1000],
])('after %s for 400 rows allows %i', async (code, expectedRowCount) => {
  await Promise.allSettled([
    sizer.transferChunk(400, () => Promise.reject(new AppError(code, code))),
  ]);

  expect(sizer.maxRowCount).toBe(expectedRowCount);
});
