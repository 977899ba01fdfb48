import { buildItem, buildItems } from '../../dev/testing/builders';
import { sortItems } from './itemOrder';

const sortLocations = async (locations, isDescending = false) => {
  const items = locations.map(location => buildItem({ location }));
  return (await sortItems(items, { field: 'location', isDescending })).map(item => item.location);
};

it('compares numbers inside a text by value', async () => {
  expect(await sortLocations(['Shelf 10', 'Shelf 2'])).toEqual(['Shelf 2', 'Shelf 10']);
});

it('ignores letter case', async () => {
  expect(await sortLocations(['Window', 'safe'])).toEqual(['safe', 'Window']);
});

it('puts absent values last in descending order', async () => {
  expect(await sortLocations(['Safe', null, 'Window'], true)).toEqual(['Window', 'Safe', null]);
});

it('sorts values as numbers, after the items without one', async () => {
  const values = ['1.5', null, '10', '1.25'];
  const items = buildItems(values.length, index => ({ value: values[index] }));

  const sortedItems = await sortItems(items, { field: 'value', isDescending: false });

  expect(sortedItems.map(({ value }) => value)).toEqual([null, '1.25', '1.5', '10']);
});
