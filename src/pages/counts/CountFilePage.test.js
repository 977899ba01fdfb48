import { screen } from '@testing-library/react-native';

import { buildPickedFile } from '../../../dev/testing/buildPickedFile';
import { openEditableResults } from '../../../dev/testing/checkScreens';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../../dev/testing/products';
import { pressButton, pressControl, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

const ITEMS = [buildProduct(0, 3), buildProduct(1, 2), buildProduct(2, 4), buildProduct(3, 1)];
const TILL_ROWS = [
  ['SKU', 'Qty'],
  ...ITEMS.map(({ stockCode, qty }) => [stockCode, qty]),
  ['BAG', 9],
];

let fixture;

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

const pickFile = async (rows, buttonName = 'Choose file') => {
  fixture.files.pickFile.mockResolvedValueOnce(buildPickedFile({ name: 'till.csv', rows }));
  await pressButton(buttonName);
};

const shareQuantities = async () => {
  await pressButton('Share file');
  const [{ content }] = fixture.share.shareFile.mock.lastCall;
  const lines = Buffer.from(content).toString().trim().split(/\r?\n/);
  return lines.slice(1).map(line => line.split(',').at(-1));
};

beforeEach(async () => {
  fixture = await createScanStore({
    items: ITEMS,
    listFields: BARCODE_LIST_FIELDS,
    files: { pickFile: jest.fn(async () => null) },
    share: { shareFile: jest.fn(async () => true) },
  });
  await openEditableResults(fixture, [...listTags(0, 2), ...listTags(3, 1)]);
  await pressButton('Share');
  await pressButton('Counts into my own file');
});

it('gives the changed and the untouched rows, and the products that go to 0', async () => {
  await pickFile(TILL_ROWS);

  ['3 rows change', '2 rows stay untouched', '2 go to 0', 'From 4 to 0'].forEach(expectText);
});

it('leaves one product unchanged instead of setting it to 0', async () => {
  await pickFile(TILL_ROWS);

  await pressControl('switch', 'Set TS-1 to 0');

  expect(await shareQuantities()).toEqual(['2', '2', '0', '1', '9']);
});

it('leaves all of them unchanged at once', async () => {
  await pickFile(TILL_ROWS);

  await pressButton('Leave all unchanged');

  expectText('1 row changes');
  expect(await shareQuantities()).toEqual(['2', '2', '4', '1', '9']);
});

it('asks for a column that it cannot guess', async () => {
  await pickFile([['SKU', 'Bestand'], ...TILL_ROWS.slice(1)]);
  expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();

  await pressButton(/^Count goes in: /);
  await pressControl('radio', /^Bestand/);

  expect(await shareQuantities()).toEqual(['2', '0', '0', '1', '9']);
});

it('never writes the counts over the codes', async () => {
  await pickFile(TILL_ROWS);

  await pressButton(/^Count goes in: /);
  await pressControl('radio', /^SKU/);

  expectText('Choose the column that identifies a product.');
});

it('forgets the choices for one file when another is picked', async () => {
  await pickFile(TILL_ROWS);
  await pressButton('Leave all unchanged');

  await pickFile(TILL_ROWS, 'Change');

  expectText('3 rows change');
});

it('keeps the file when another cannot be read', async () => {
  await pickFile(TILL_ROWS);

  await pickFile([['']], 'Change');

  expectText(/^This file is empty/);
  expectText('3 rows change');
});

it('stops when another phone deletes the session', async () => {
  await pickFile(TILL_ROWS);
  const [session] = fixture.resultRepository.listSessions();

  await runAndSettle(() => fixture.resultRepository.deleteSession(session.id));

  expectText(/^This session was deleted\. Go back/);
});
