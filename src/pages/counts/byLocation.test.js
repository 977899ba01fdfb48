import { buildPickedFile } from '../../../dev/testing/buildPickedFile';
import { openHome } from '../../../dev/testing/checkScreens';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../../dev/testing/products';
import { pressButton } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../../domain/filter';

jest.useFakeTimers({ advanceTimers: true });

const ITEMS = [buildProduct(0, 3), buildProduct(0, 4, { location: 'Stock room' })];
const LOCATION_ROWS = [
  ['SKU', 'Location', 'Qty'],
  ['TS-0', 'Floor', 3],
  ['TS-0', 'Stock room', 4],
];

/** Counts location by location through the scanner, and resolves to the quantities of the file. */
const fillAfterCounting = async (epcsByLocation, rows) => {
  const fixture = await createScanStore({
    items: ITEMS,
    listFields: BARCODE_LIST_FIELDS,
    files: { pickFile: async () => buildPickedFile({ rows }) },
    share: { shareFile: jest.fn(async () => true) },
  });
  const { list, reader, scanner, share } = fixture;
  const request = { listId: list.id, filter: WHOLE_FILE_FILTER, isByLocation: true };
  const sessionId = await fixture.scanTags([], request);
  for (const [location, epcs] of Object.entries(epcsByLocation)) {
    await scanner.selectLocation(sessionId, location);
    reader.emitTags(epcs);
  }
  await scanner.finishSession(sessionId);

  await openHome(fixture);
  for (const name of [
    /Whole file/,
    'Share',
    'Counts into my own file',
    'Choose file',
    'Share file',
  ]) {
    await pressButton(name);
  }
  const lines = Buffer.from(share.shareFile.mock.lastCall[0].content)
    .toString()
    .trim()
    .split(/\r?\n/);
  return lines.slice(1).map(line => line.split(',').at(-1));
};

it('gives each location what the reader found there', async () => {
  const epcsByLocation = { Floor: listTags(0, 5), 'Stock room': listTags(0, 1, 50) };

  expect(await fillAfterCounting(epcsByLocation, LOCATION_ROWS)).toEqual(['5', '1']);
});

it('leaves the location that Finish came before', async () => {
  expect(await fillAfterCounting({ Floor: listTags(0, 2) }, LOCATION_ROWS)).toEqual(['2', '4']);
});
