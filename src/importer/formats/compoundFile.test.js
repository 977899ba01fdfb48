import { CFB } from 'xlsx';

import { convertItemsToRows, generateItems, serializeFile } from '../../../dev/samples';
import { readSheets } from './readSheets';

const SECTOR_BYTES = 512;
const ENTRY_BYTES = 128;
const HEADER_OFFSET = { DIRECTORY_START: 48, DIFAT_COUNT: 72, FAT_START: 76 };
const RIGHT_SIBLING_OFFSET = 72;
const STREAM_SECTOR = 40;

let file;

beforeEach(() => {
  const rows = convertItemsToRows(generateItems({ itemCount: 200 }));
  file = Buffer.from(serializeFile('stock.xls', rows));
});

const findSectorOffset = headerOffset => (file.readInt32LE(headerOffset) + 1) * SECTOR_BYTES;

const setNextSector = (sector, nextSector) =>
  file.writeInt32LE(nextSector, findSectorOffset(HEADER_OFFSET.FAT_START) + sector * 4);

const setRightSibling = (entryIndex, siblingIndex) => {
  const entryOffset = findSectorOffset(HEADER_OFFSET.DIRECTORY_START) + entryIndex * ENTRY_BYTES;
  file.writeInt32LE(siblingIndex, entryOffset + RIGHT_SIBLING_OFFSET);
};

const expectCorrupt = expectedMessage =>
  expect(readSheets(new Uint8Array(file))).rejects.toMatchObject({
    code: 'file_corrupt',
    message: expect.stringContaining(expectedMessage),
  });

it('refuses a cyclic sector chain', async () => {
  setNextSector(STREAM_SECTOR, STREAM_SECTOR - 1);

  await expectCorrupt('cyclic');
});

it('refuses sector chains that overlap many times', async () => {
  for (let sector = 4; sector < STREAM_SECTOR; sector += 1) setNextSector(sector, STREAM_SECTOR);

  await expectCorrupt('links');
});

it('refuses a directory entry that is its own sibling', async () => {
  setRightSibling(2, 2);

  await expectCorrupt('two parents');
});

it('refuses a directory entry whose sibling is the root', async () => {
  setRightSibling(2, 0);

  await expectCorrupt('root entry');
});

it('refuses a DIFAT that is larger than the file', async () => {
  file.writeInt32LE(2 ** 30, HEADER_OFFSET.DIFAT_COUNT);

  await expectCorrupt('DIFAT');
});

it('refuses a sheet with a zeroed sector', async () => {
  file.fill(0, STREAM_SECTOR * SECTOR_BYTES, (STREAM_SECTOR + 1) * SECTOR_BYTES);

  await expectCorrupt('No record');
});

it('refuses a Word document as unsupported', async () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'WordDocument', Buffer.from('text'));

  const reading = readSheets(new Uint8Array(CFB.write(container, { type: 'buffer' })));

  await expect(reading).rejects.toMatchObject({ code: 'file_unsupported' });
});
