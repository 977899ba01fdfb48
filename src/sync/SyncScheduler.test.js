import { SyncScheduler, POLL_INTERVAL_MS } from './SyncScheduler';

let runSync;
let scheduler;

/** Runs the next `runCount` scheduled syncs, and returns the delay before each. */
const measureDelays = async runCount => {
  const delays = [];
  while (delays.length < runCount) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - startTime);
  }
  return delays;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  runSync = jest.fn(async () => null);
  scheduler = new SyncScheduler(runSync);
  scheduler.start();
});

afterEach(async () => {
  await scheduler.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('doubles the retry delay up to the poll interval', async () => {
  runSync.mockResolvedValue(new Error('offline'));

  await scheduler.requestSync();

  expect(await measureDelays(7)).toEqual([1000, 2000, 4000, 8000, 16000, 32000, POLL_INTERVAL_MS]);
});

it('returns to polling after a success', async () => {
  runSync.mockResolvedValueOnce(new Error('offline'));

  await scheduler.requestSync();

  expect(await measureDelays(2)).toEqual([1000, POLL_INTERVAL_MS]);
});

describe('after a failure', () => {
  beforeEach(() => runSync.mockResolvedValue(new Error('offline')));

  it('holds a request until the retry', async () => {
    await scheduler.requestSync();

    await scheduler.requestSync();

    expect(runSync).toHaveBeenCalledTimes(1);
    expect(await measureDelays(1)).toEqual([1000]);
  });

  it('holds a request that was made during the failed run', async () => {
    runSync.mockImplementationOnce(async () => {
      scheduler.requestSync();
      return new Error('lost response');
    });

    scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(runSync).toHaveBeenCalledTimes(1);
  });

  it('runs at once when it is forced', async () => {
    await scheduler.requestSync();

    await scheduler.forceSync();

    expect(runSync).toHaveBeenCalledTimes(2);
  });
});

it('answers all requests made during a run with one more run', async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
    return null;
  });

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('runs nothing after it has stopped', async () => {
  await scheduler.requestSync();

  await scheduler.stop();
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});
