import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { serializeFile, serializeWorkbook } from '../../dev/samples';
import { buildEpc } from '../../dev/testing/builders';
import limits from '../domain/limits.json';
import { readSheets } from './readSheets';
import { MAX_EXPANDED_BYTES } from './sizeLimits';

const EPC = buildEpc(1);

const readCells = async content => {
  const [sheet] = await readSheets(typeof content === 'string' ? strToU8(content) : content);
  return sheet.rows.map(row => row.cells);
};

describe('delimited text', () => {
  it('splits rows at mixed line endings', async () => {
    expect(await readCells('a\r\nb\nc\rd')).toEqual([['a'], ['b'], ['c'], ['d']]);
  });

  it('finds the delimiter under a title that has commas, with unknown headers', async () => {
    const cells = await readCells(`Lager, Halle 2, Stand 2026\nKennung;Artikel\n${EPC};Ring, Gold`);

    expect(cells.at(-1)).toEqual([EPC, 'Ring, Gold']);
  });

  it('finds tabs between cells that are all hexadecimal', async () => {
    const cells = await readCells(`EPC\tSKU\tQty${'\nA1B2C3D4E5F60001\t10001\t1'.repeat(30)}`);

    expect(cells[0]).toEqual(['EPC', 'SKU', 'Qty']);
  });

  it('keeps quoted cells whole across chunks', async () => {
    const rows = Array.from({ length: 8000 }, (_, index) => [buildEpc(index), 'Chain, 18"\nnew']);

    expect(await readCells(serializeFile('stock.csv', rows))).toEqual(rows);
  });

  it('reads a quoted cell with an unescaped inch mark', async () => {
    const cells = await readCells(`EPC,Name,Qty\n${EPC},"Chain 18" gold",1\n`);

    expect(cells[1]).toEqual([EPC, 'Chain 18" gold', '1']);
  });

  it.each([
    ['never closes', 'Ring'],
    ['closes in a later row', '"Ring"'],
  ])('names the row of a quote that %s', async (_, nextName) => {
    const reading = readCells(`EPC,Name\n${EPC},"Star ring\n${buildEpc(2)},${nextName}\n`);

    await expect(reading).rejects.toMatchObject({
      code: 'file_corrupt',
      details: { rowNumber: 2 },
    });
  });

  it('refuses UTF-16 without a byte-order mark', async () => {
    const reading = readSheets(new Uint8Array(Buffer.from('EPC,SKU', 'utf16le')));

    await expect(reading).rejects.toMatchObject({ code: 'file_encoding_invalid' });
  });
});

it('reads an HTML fragment that starts with a heading', async () => {
  expect(await readCells('<h2>Stock</h2><table><tr><td>EPC</td></tr></table>')).toEqual([['EPC']]);
});

describe('workbooks', () => {
  it.each([
    ['a date', { t: 'n', v: 46328, z: 'yyyymmdd' }, '2026-11-02'],
    ['a time', { t: 'n', v: 0.4375, z: 'h:mm:ss' }, '10:30'],
    ['a formula result with binary error', { t: 'n', v: 2.9999999999999996 }, '3'],
    ['a padded number with a literal', { t: 'n', v: 12, z: '"No. 0"0000' }, '0012'],
    ['a number with an unquoted unit', { t: 'n', v: 12, z: '0 pcs' }, '12'],
    ['a boolean', { t: 'b', v: true }, 'TRUE'],
  ])('reads %s as text', async (_, cell, expectedText) => {
    expect(await readCells(serializeWorkbook({ Stock: [[cell]] }))).toEqual([[expectedText]]);
  });

  it('reads an emoji that an XLSX file stores as a character reference', async () => {
    const parts = Object.entries(unzipSync(serializeWorkbook({ Stock: [['CONTENT']] }))).map(
      ([name, bytes]) => [name, strToU8(strFromU8(bytes).replace('CONTENT', '&#4123; &#128141;'))]
    );

    expect(await readCells(zipSync(Object.fromEntries(parts)))).toEqual([['ရ 💍']]);
  });

  it.each([
    ['formatted runs', '<B>E280</B><Font>1160</Font><I>ABCD</I>', 'E2801160ABCD'],
    ['an emoji as a character reference', 'Ring &#x1F48D;', 'Ring 💍'],
    ['brackets inside CDATA', '<![CDATA[Ring [18K]]]> <![CDATA[]]x]]>', 'Ring [18K] ]]x'],
    ['markup inside CDATA', '<![CDATA[Ring <18K> &amp;]]>', 'Ring <18K> &amp;'],
  ])('reads a SpreadsheetML cell with %s', async (_, markup, expectedText) => {
    const xml = strFromU8(serializeWorkbook({ Stock: [['CONTENT']] }, 'xlml'));

    expect(await readCells(xml.replace('CONTENT', markup))).toEqual([[expectedText]]);
  });

  it('refuses SpreadsheetML that is cut off after a sheet', async () => {
    const xml = Buffer.from(serializeWorkbook({ Old: [['a']], New: [['b']] }, 'xlml')).toString();

    const reading = readCells(xml.slice(0, xml.lastIndexOf('</Table>')));

    await expect(reading).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('refuses a ZIP archive that is not a workbook', async () => {
    const reading = readSheets(zipSync({ 'word/document.xml': strToU8('<document/>') }));

    await expect(reading).rejects.toMatchObject({ code: 'file_unsupported' });
  });
});

describe('limits', () => {
  /** Returns an XLSX with one more part, whose directory entry declares more than the limit. */
  const addOversizedPart = name => {
    const parts = unzipSync(serializeWorkbook({ Stock: [['EPC']] }));
    const archive = Buffer.from(zipSync({ ...parts, [name]: strToU8('x') }, { level: 0 }));
    const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(MAX_EXPANDED_BYTES + 1, uncompressedSizeOffset);
    return new Uint8Array(archive);
  };

  it.each([
    ['File size', () => new Uint8Array(limits.maxImportBytes + 1)],
    ['Expanded size', () => addOversizedPart('xl/worksheets/sheet2.xml')],
    ['Row count', () => 'a\n'.repeat(limits.maxItemCount + 1)],
    ['Column count', () => 'a,'.repeat(limits.maxColumnCount + 1)],
  ])('refuses a file over the limit of: %s', async (limitName, createContent) => {
    await expect(readCells(createContent())).rejects.toMatchObject({
      code: 'file_too_large',
      message: expect.stringContaining(limitName),
    });
  });

  it('does not expand the pictures of a workbook', async () => {
    expect(await readCells(addOversizedPart('xl/media/image1.png'))).toEqual([['EPC']]);
  });

  it('does not count empty trailing columns', async () => {
    expect(await readCells(`EPC${','.repeat(limits.maxColumnCount)}`)).toHaveLength(1);
  });
});

it.each(['stock.csv', 'stock.xlsx'])('stops reading %s when cancelled', async fileName => {
  const controller = new AbortController();
  const rows = Array.from({ length: 6000 }, (_, index) => [buildEpc(index)]);

  const reading = readSheets(serializeFile(fileName, rows), { signal: controller.signal });
  controller.abort();

  await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
});
