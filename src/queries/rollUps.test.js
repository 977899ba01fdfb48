import { buildResult } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { filterByScope, rollUpResults } from './rollUps';

const buildMissing = overrides => buildResult({ category: CATEGORY.MISSING, ...overrides });

const listValues = async (results, field) =>
  (await rollUpResults(results, field)).map(rollUp => rollUp.value);

describe('rollUpResults', () => {
  it('totals found and short in tags and in units', async () => {
    const results = [buildResult({ qty: 10 }), buildResult({ qty: 2 }), buildMissing({ qty: 5 })];

    expect(await rollUpResults(results, 'stockCode')).toMatchObject([
      {
        value: 'RG-1000',
        foundTagCount: 2,
        missingTagCount: 1,
        foundUnitCount: 12,
        missingUnitCount: 5,
      },
    ]);
  });

  it('totals the value of the found and of the missing units', async () => {
    const results = [
      buildResult({ qty: 3, value: '0.1' }),
      buildMissing({ qty: 2, value: '1200' }),
      buildMissing(),
    ];

    expect(await rollUpResults(results, 'group')).toMatchObject([
      {
        found: { value: { amount: '0.3', absentCount: 0 } },
        missing: { value: { amount: '2400', absentCount: 1 } },
      },
    ]);
  });

  it('has no total of an amount that the list lacks', async () => {
    const [rollUp] = await rollUpResults([buildMissing({ value: '5' })], 'group');

    expect(rollUp.missing.weight).toBeNull();
  });

  it.each([CATEGORY.EXTRA, CATEGORY.UNKNOWN])('does not expect an %s tag', async category => {
    expect(await rollUpResults([buildResult({ category })], 'group')).toEqual([]);
  });

  it('puts the largest shortage in units first', async () => {
    const results = [
      buildResult({ group: 'Complete' }),
      buildMissing({ group: 'Two tags' }),
      buildMissing({ group: 'Two tags' }),
      buildMissing({ group: 'Whole box', qty: 50 }),
    ];

    expect(await listValues(results, 'group')).toEqual(['Whole box', 'Two tags', 'Complete']);
  });

  it('puts a missing tag of zero units before a complete row', async () => {
    const results = [buildResult({ group: 'A' }), buildMissing({ group: 'B', qty: 0 })];

    expect(await listValues(results, 'group')).toEqual(['B', 'A']);
  });

  it('puts locations with an equal shortage in natural order', async () => {
    const results = ['Tray 10', 'Tray 2'].map(location => buildResult({ location }));

    expect(await listValues(results, 'location')).toEqual(['Tray 2', 'Tray 10']);
  });

  it('joins locations that differ only in letter case and spaces', async () => {
    const results = [
      buildResult({ location: 'back  room' }),
      buildResult({ location: 'Back room' }),
    ];

    expect(await listValues(results, 'location')).toEqual(['Back room']);
  });

  it('keeps stock codes that differ in letter case apart', async () => {
    const results = [buildResult({ stockCode: 'ab1' }), buildResult({ stockCode: 'AB1' })];

    expect(await listValues(results, 'stockCode')).toEqual(['AB1', 'ab1']);
  });

  it('totals items with no value under the empty string', async () => {
    expect(await listValues([buildResult({ location: null })], 'location')).toEqual(['']);
  });
});

it('leaves unknown tags out of the items that have no location', () => {
  const item = buildResult({ location: null });
  const unknownTag = buildResult({ location: null, category: CATEGORY.UNKNOWN });

  expect(filterByScope([item, unknownTag], { field: 'location', key: '' })).toEqual([item]);
});
