import { reportForegroundWork, waitForIdleForeground } from './priority';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds background work only while the foreground makes progress', async () => {
  const resume = jest.fn();
  reportForegroundWork();
  waitForIdleForeground().then(resume);

  await jest.advanceTimersByTimeAsync(300);
  reportForegroundWork();
  await jest.advanceTimersByTimeAsync(300);
  expect(resume).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(200);
  expect(resume).toHaveBeenCalled();
});
