import { buildItem } from '../../dev/testing/builders';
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
