import { buildItem } from '../../dev/testing/builders';
import {
  createFilterPredicate,
  getSharedFilter,
  listFilterValues,
  WHOLE_FILE_FILTER,
} from './filter';

describe('createFilterPredicate', () => {
  it('accepts every item when there is no filter', () => {
    expect(createFilterPredicate(WHOLE_FILE_FILTER)(buildItem({ group: null }))).toBe(true);
  });

  it.each([
    ['letter case', 'front counter', 'FRONT Counter'],
    ['repeated spaces', 'Front counter', 'Front   counter'],
    ['Unicode composition', '\u1026', '\u1025\u102E'],
  ])('ignores %s', (_, filterValue, itemValue) => {
    const isInFilter = createFilterPredicate({ group: null, location: filterValue });

    expect(isInFilter(buildItem({ location: itemValue }))).toBe(true);
  });

  it('requires both the group and the location to match', () => {
    const isInFilter = createFilterPredicate({ group: 'Rings', location: 'Safe' });

    expect(isInFilter(buildItem({ group: 'Rings', location: 'Window' }))).toBe(false);
  });

  it('selects the items that have no value with an empty string', () => {
    const items = [buildItem({ group: null }), buildItem({ group: 'Rings' })];

    expect(items.filter(createFilterPredicate({ group: '', location: null }))).toEqual([items[0]]);
  });
});

describe('listFilterValues', () => {
  const buildItemsAt = locations => locations.map(location => buildItem({ location }));

  it('counts the spellings of one value together', () => {
    const values = listFilterValues(buildItemsAt(['Safe', 'SAFE']), 'location');

    expect(values).toEqual([{ value: 'Safe', itemCount: 2 }]);
  });

  it('sorts numbers by value and puts the empty value last', () => {
    const values = listFilterValues(buildItemsAt([null, 'Rail 10', 'Rail 2']), 'location');

    expect(values.map(({ value }) => value)).toEqual(['Rail 2', 'Rail 10', '']);
  });
});

describe('getSharedFilter', () => {
  const filter = { group: 'Rings', location: 'Front' };

  it.each([
    ['another spelling', { group: ' RINGS', location: 'front' }, filter],
    ['another location', { group: 'Rings', location: 'Back' }, { ...filter, location: null }],
    ['any location', { group: 'Rings', location: null }, { ...filter, location: null }],
    ['items without a group', { group: '', location: 'Front' }, { ...filter, group: null }],
  ])('handles %s', (_, otherFilter, expected) => {
    expect(getSharedFilter([filter, otherFilter])).toEqual(expected);
  });
});
