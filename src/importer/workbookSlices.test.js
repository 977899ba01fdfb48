import { strToU8, unzipSync, zipSync } from 'fflate';

import { serializeWorkbook } from '../../dev/samples';
import { buildEpc } from '../../dev/testing/builders';
import { readSheets } from './readSheets';
import { MIN_SLICE_BYTES, sliceWorkbook } from './workbookSlices';

// A row that ends with this fills a slice, so the next row starts another.
const PADDING = ' '.repeat(MIN_SLICE_BYTES);

const buildRow = (rowNumber, cellsXml) => `<row r="${rowNumber}">${cellsXml}${PADDING}</row>`;

const buildRows = cellXmls => cellXmls.map((xml, index) => buildRow(index + 1, xml)).join('');

const buildInlineCell = text => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

const buildSharedCell = index => `<c t="s"><v>${index}</v></c>`;

const buildParts = ({
  rowsXml = buildRows([2, 0, 1].map(buildSharedCell)),
  trailingXml = '',
  stringsXml = '<si><t>a</t></si><si><t>b</t></si><si><t>c</t></si>',
  encodeXml = strToU8,
} = {}) => ({
  ...unzipSync(serializeWorkbook({ Stock: [['EPC']] })),
  'xl/sharedStrings.xml': encodeXml(`<sst>${stringsXml}</sst>`),
  'xl/worksheets/sheet1.xml': encodeXml(
    `<worksheet><sheetData>${rowsXml}</sheetData>${trailingXml}</worksheet>`
  ),
});

const readRows = async (options, taskOptions) => {
  const [sheet] = await readSheets(zipSync(buildParts(options), { level: 0 }), taskOptions);
  return sheet.rows;
};

const readCells = async options => (await readRows(options)).map(row => row.cells);

describe('slice count', () => {
  it('is one for each row that fills a slice', () => {
    expect([...sliceWorkbook(buildParts())]).toHaveLength(3);
  });

  it('is lower when each slice repeats large styles', () => {
    const parts = { ...buildParts(), 'xl/styles.xml': strToU8(PADDING) };

    expect([...sliceWorkbook(parts)]).toHaveLength(1);
  });

  it('is one for several small sheets', () => {
    const parts = unzipSync(serializeWorkbook({ Old: [['a']], New: [['b']] }));

    expect([...sliceWorkbook(parts)]).toHaveLength(1);
  });
});

describe('across slices', () => {
  it('keeps the rows of each sheet', async () => {
    const createRows = name =>
      Array.from({ length: 5000 }, (_, index) => [buildEpc(index), name, `စင် ${index % 7}`]);
    const rowsBySheetName = { Old: createRows('Ring'), Notes: [['a']], New: createRows('Chain') };

    const sheets = await readSheets(serializeWorkbook(rowsBySheetName));

    expect(sheets.map(({ name, rows }) => [name, rows.map(row => row.cells)])).toEqual(
      Object.entries(rowsBySheetName)
    );
  });

  it('keeps row numbers that have gaps', async () => {
    const rowsXml = [2, 9, 70000].map(number => buildRow(number, buildInlineCell('a'))).join('');

    expect((await readRows({ rowsXml })).map(row => row.rowNumber)).toEqual([2, 9, 70000]);
  });

  it('numbers rows that have no r attribute consecutively', async () => {
    const rowsXml = `<row>${buildInlineCell('a')}${PADDING}</row>`.repeat(3);

    expect((await readRows({ rowsXml })).map(row => row.rowNumber)).toEqual([1, 2, 3]);
  });

  it.each(['', 'a', 'ab'])('decodes three-byte characters after the prefix "%s"', async prefix => {
    const text = prefix + 'ရ'.repeat(MIN_SLICE_BYTES / 2);

    const cells = await readCells({ rowsXml: buildRows([text, 'b'].map(buildInlineCell)) });

    expect(cells).toEqual([[text], ['b']]);
  });

  it('fills a merged range', async () => {
    const cells = await readCells({
      rowsXml: buildRows([buildSharedCell(0) + buildInlineCell('Safe'), buildSharedCell(1)]),
      trailingXml: '<mergeCells><mergeCell ref="B1:B2"/></mergeCells>',
    });

    expect(cells[1]).toEqual(['b', 'Safe']);
  });

  it('keeps the text of a cell that has a hyperlink', async () => {
    const trailingXml = '<hyperlinks><hyperlink ref="A1" location="A3"/></hyperlinks>';

    expect(await readCells({ trailingXml })).toEqual([['c'], ['a'], ['b']]);
  });

  it.each([
    ['a namespace prefix', xml => strToU8(xml.replace(/<\/?/g, '$&x:'))],
    ['indentation', xml => strToU8(xml.replaceAll('><', '>\n  <'))],
    ['single quotes', xml => strToU8(xml.replaceAll('"', "'"))],
    ['UTF-16 encoding', xml => new Uint8Array(Buffer.from(`\uFEFF${xml}`, 'utf16le'))],
  ])('reads XML with %s', async (_, encodeXml) => {
    expect(await readCells({ encodeXml })).toEqual([['c'], ['a'], ['b']]);
  });
});

describe('shared strings', () => {
  it.each([
    ['an attribute after its type', '<c t="s" s="0"><v>2</v></c>'],
    ['a formula', '<c t="s"><f>B1</f><v>2</v></c>'],
    ['an index inside CDATA', '<c t="s"><v><![CDATA[2]]></v></c>'],
  ])('resolves a cell with %s', async (_, cellXml) => {
    expect(await readCells({ rowsXml: buildRows([cellXml]) })).toEqual([['c']]);
  });

  it('keeps a number that follows a string cell with no value', async () => {
    const [cells] = await readCells({ rowsXml: buildRows(['<c t="s"/><c><v>2</v></c>']) });

    expect(cells.at(-1)).toBe('2');
  });

  it('counts a self-closing item', async () => {
    const stringsXml = '<si><t>a</t></si><si/><si><t>c</t></si>';

    expect(await readCells({ stringsXml })).toEqual([['c'], ['a']]);
  });

  it('refuses an index that is out of range', async () => {
    const reading = readRows({ rowsXml: buildRows([0, 3].map(buildSharedCell)) });

    await expect(reading).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

it('parses no further slice after a cancellation', async () => {
  // Every checkpoint yields, because the clock advances by a second at each reading.
  let timeMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => {
    timeMs += 1000;
    return timeMs;
  });
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0 && controller.abort();
  const rowsXml = buildRows([buildSharedCell(0), buildSharedCell('corrupt')]);

  const reading = readRows({ rowsXml }, { signal: controller.signal, onProgress });

  await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
  clock.mockRestore();
});
