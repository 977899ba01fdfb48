import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

const rejectOnAbort = ({ signal }) =>
  new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The signal was aborted')));
  });

const startAction = () => {
  const { result } = renderHook(useAsyncAction);
  act(() => {
    result.current.run(rejectOnAbort);
  });
  return result;
};

afterEach(() => jest.useRealTimers());

it('stores the failure of the callback', async () => {
  const error = new Error('setMany failed');
  const { result } = renderHook(useAsyncAction);

  await act(() => result.current.run(() => Promise.reject(error)));

  expect(result.current).toMatchObject({ isRunning: false, error });
});

it('ignores a second run while the first is running', async () => {
  const result = startAction();
  const secondCallback = jest.fn();

  await act(() => result.current.run(secondCallback));

  expect(secondCallback).not.toHaveBeenCalled();
});

it('shows only the first progress report of a burst', () => {
  jest.useFakeTimers();
  const { result } = renderHook(useAsyncAction);

  act(() => {
    result.current.run(options => {
      [0.1, 0.2, 0.3].forEach(fraction => options.onProgress(fraction));
      return rejectOnAbort(options);
    });
  });

  expect(result.current.progress).toBe(0.1);
});

it('does not report a cancellation as an error', async () => {
  const result = startAction();

  await act(async () => result.current.cancel());

  expect(result.current).toMatchObject({ isRunning: false, error: null });
});
