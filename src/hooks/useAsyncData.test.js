import { act, renderHookAsync } from '@testing-library/react-native';

import { useAsyncData } from './useAsyncData';

it('ignores a load that finishes after a newer one', async () => {
  let resolveFirstLoad;
  const loadFirst = () =>
    new Promise(resolve => {
      resolveFirstLoad = resolve;
    });
  const { result, rerenderAsync } = await renderHookAsync(useAsyncData, {
    initialProps: loadFirst,
  });

  await rerenderAsync(async () => 'second');
  await act(async () => resolveFirstLoad('first'));

  expect(result.current.data).toBe('second');
});

it('replaces an error with the data of a reload', async () => {
  const loadData = jest
    .fn()
    .mockRejectedValueOnce(new Error('getMany failed'))
    .mockResolvedValue('rows');
  const { result } = await renderHookAsync(useAsyncData, { initialProps: loadData });

  await act(async () => result.current.reload());

  expect(result.current).toMatchObject({ data: 'rows', error: null, isLoading: false });
});
