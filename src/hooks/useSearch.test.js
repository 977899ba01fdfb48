import { renderHook, waitFor } from '@testing-library/react-native';

import { buildItems } from '../../dev/testing/builders';
import { useSearch } from './useSearch';

const items = buildItems(2000);

const renderSearch = async query => {
  const hook = renderHook(props => useSearch(props.rows, props.query), {
    initialProps: { rows: items, query },
  });
  await waitUntilSettled(hook);
  return hook;
};

const waitUntilSettled = hook => waitFor(() => expect(hook.result.current.isSearching).toBe(false));

it('returns the same array for a blank query', async () => {
  const hook = await renderSearch('  ');

  expect(hook.result.current.rows).toBe(items);
});

it('returns the matches in source order', async () => {
  const hook = await renderSearch('RG-299');

  expect(hook.result.current.rows).toEqual(items.slice(1990));
});

it('ranks an exact stock code above the EPCs that hold it', async () => {
  const rows = [...items, { ...items[0], stockCode: '00007' }];
  const hook = await renderSearch('');

  hook.rerender({ rows, query: '00007' });
  await waitUntilSettled(hook);

  expect(hook.result.current.rows.length).toBeGreaterThan(1);
  expect(hook.result.current.rows[0]).toBe(rows.at(-1));
});

it('ends on the matches of the latest query', async () => {
  const hook = await renderSearch('');

  hook.rerender({ rows: items, query: 'RG' });
  hook.rerender({ rows: items, query: 'RG-1007' });
  await waitUntilSettled(hook);

  expect(hook.result.current.rows).toEqual([items[7]]);
});

it.each([
  ['adds', 'RG-29', 'RG-299'],
  ['deletes', 'RG-2995', 'RG-299'],
])('finds every match after the user %s a character', async (_, previousQuery, query) => {
  const hook = await renderSearch(previousQuery);

  hook.rerender({ rows: items, query });
  await waitUntilSettled(hook);

  expect(hook.result.current.rows).toEqual(items.slice(1990));
});

it('searches again when the rows change', async () => {
  const hook = await renderSearch('RG-299');

  hook.rerender({ rows: items.slice(0, 1991), query: 'RG-299' });
  await waitUntilSettled(hook);

  expect(hook.result.current.rows).toEqual([items[1990]]);
});
