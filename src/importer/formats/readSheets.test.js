import { strFromU8, strToU8, zipSync } from 'fflate';

import { serializeFile, serializeWorkbook } from '../../../dev/samples';
import { buildEpc } from '../../../dev/testing/builders';
import limits from '../../domain/limits.json';
import { getCellText } from '../cellText';
import { readSheets } from './readSheets';

const EPC = buildEpc(1);

const readCells = async content => {
  const [sheet] = await readSheets(typeof content === 'string' ? strToU8(content) : content);
  return sheet.rows.map(row => row.cells.map(getCellText));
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

  it.each([',', ';', '|'])(
    'keeps a cell that only starts with a quoted word, between %j',
    async delimiter => {
      const quotedCell = `"a${delimiter}""b"" c"`;
      const lines = [
        ['EPC', 'Name', 'Note'],
        [EPC, '"Lucky" ring', quotedCell],
        [EPC, 'Band', '"No" 2'],
      ];

      const cells = await readCells(lines.map(line => line.join(delimiter)).join('\n'));

      expect(cells.slice(1)).toEqual([
        [EPC, '"Lucky" ring', `a${delimiter}"b" c`],
        [EPC, 'Band', '"No" 2'],
      ]);
    }
  );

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
  it.each(['xls', 'xlsx', 'xlml'])(
    'reads a formatted number and a boolean in %s',
    async bookType => {
      const cells = [
        { t: 'n', v: 12, z: '"GR-"0000' },
        { t: 'b', v: true },
      ];

      expect(await readCells(serializeWorkbook({ Stock: [cells] }, bookType))).toEqual([
        ['GR-0012', 'TRUE'],
      ]);
    }
  );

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
  it.each([
    ['File size', () => new Uint8Array(limits.maxImportBytes + 1)],
    ['Row count', () => 'a\n'.repeat(limits.maxItemCount + 1)],
    ['Column count', () => 'a,'.repeat(limits.maxColumnCount + 1)],
  ])('refuses a file over the limit of: %s', async (limitName, createContent) => {
    await expect(readCells(createContent())).rejects.toMatchObject({
      code: 'file_too_large',
      message: expect.stringContaining(limitName),
    });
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
