import { readFileSync } from 'node:fs';
import path from 'node:path';

import { inspectBytes } from '../../dev/testing/inspectBytes';
import faultFixtures from './fixtures/faults/expected.json';
import fixtures from './fixtures/expected.json';

const inspectFixture = ({ file, mapping, manualFields = [] }) =>
  inspectBytes(
    new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', file))),
    Object.fromEntries(manualFields.map(field => [field, mapping[field]]))
  );

const getExpectedError = fixture => fixture.error ?? fixture.alternativeError;

it.each(fixtures.filter(fixture => !getExpectedError(fixture)))('imports $file', async fixture => {
  const { sheetName, mapping, items, invalidRows, duplicateRows, warnings } = fixture;

  const result = await inspectFixture(fixture);

  // The fixtures leave the amounts open.
  const { value, weight, ...otherMapping } = result.mapping;
  expect([result.sheetName, otherMapping]).toEqual([sheetName, mapping]);
  expect(result).toMatchObject({ items, invalidRows, duplicateRows, warnings });
});

it.each(fixtures.filter(getExpectedError))('refuses $file', async fixture => {
  const result = await inspectFixture(fixture);

  expect(result.error).toBe(getExpectedError(fixture));
});

// These name only the fields that show their fault.
it.each(faultFixtures)(
  '$file: $description',
  async ({ file, description, manualFields, ...expected }) => {
    const result = await inspectFixture({ ...expected, file: `faults/${file}`, manualFields });

    expect(result).toMatchObject(expected);
  }
);
