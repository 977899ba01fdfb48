import { strToU8 } from 'fflate';

import { buildXlsxParts, zipParts } from '../../../dev/testing/buildXlsx';
import { inspectCells } from '../../../dev/testing/inspectBytes';
import limits from '../../domain/limits.json';
import { MAX_CELL_COUNT, MAX_EXPANDED_BYTES } from '../sizeLimits';
import { readSheets } from './readSheets';

const STRINGS_XML = '<si><t>a</t></si><si/><si><t>c</t></si>';

const buildTextCell = (text, attributes = '') =>
  `<c ${attributes} t="inlineStr"><is><t>${text}</t></is></c>`;

const TEXT_ROW = `<row>${buildTextCell('a')}</row>`;

const buildParts = ({ rowsXml = TEXT_ROW, trailingXml, ...options } = {}) =>
  buildXlsxParts([{ rowsXml, trailingXml }], { stringsXml: STRINGS_XML, ...options });

const readRows = async (options, zipOptions) =>
  (await inspectCells(zipParts(buildParts(options), zipOptions))).sheets[0].rows;

const readCells = async (...options) => (await readRows(...options)).map(row => row.cells);

const readCell = async (cellXml, options) =>
  (await readCells({ rowsXml: `<row>${cellXml}${buildTextCell('end')}</row>`, ...options }))[0][0];

/** Returns the offset of the central directory header of the entry `name`. */
const findDirectoryHeader = (archive, name) => archive.lastIndexOf(name) - 46;

describe('cells', () => {
  it.each([
    ['a shared string after an empty one', '<c t="s"><v>2</v></c>', 'c'],
    ['attributes in any order', '<c t="s" cm="1" s="" r="A1"><v>2</v></c>', 'c'],
    ['spaces around an index', '<c t="s"><v xml:space="preserve"> 2 </v></c>', 'c'],
    ['a formula', '<c t="str"><f>A2&amp;"x"</f><v>&amp;lt;</v></c>', '&lt;'],
    ['a shared formula', '<c><f t="shared" si="0"/><v>7</v></c>', '7'],
    ['a formula without a cached value', '<c><f>A2</f><v/></c>', ''],
    ['no value', '<c t="s"/>', ''],
    ['a blank index', '<c t="s"><v> </v></c>', ''],
    ['an error', '<c t="e"><v>#SPILL!</v></c>', ''],
    ['a boolean', '<c t="b"><v>0</v></c>', 'FALSE'],
    ['an ISO date', '<c t="d"><v>2026-11-02T09:15:00</v></c>', '2026-11-02'],
    ['character references', buildTextCell('&#4123; &#x1F48D;'), 'ရ 💍'],
    ['an escaped line break', buildTextCell('a_x000D_\nb'), 'a\nb'],
    ['an escaped underscore', buildTextCell('_x005F_x0041_'), '_x0041_'],
    ['markup inside CDATA', buildTextCell('<![CDATA[</row>&amp;<x:y>]]>'), '</row>&amp;<x:y>'],
    ['a comment', `<!-- ${buildTextCell('old')} -->${buildTextCell('new')}`, 'new'],
  ])('reads a cell with %s', async (_, cellXml, expectedText) => {
    expect(await readCell(cellXml)).toBe(expectedText);
  });

  it.each([
    [
      'text before a run',
      '<t>R16</t><r><rPr><b/></rPr><t xml:space="preserve"> XL</t></r>',
      'R16 XL',
    ],
    ['an empty run', '<r><t xml:space="preserve"/></r><r><t>a</t></r>', 'a'],
    ['a phonetic guide', '<t>課</t><rPh sb="0" eb="1"><t>カ</t></rPh>', '課'],
  ])('reads a string with %s', async (_, itemXml, expectedText) => {
    const stringsXml = `<si>${itemXml}</si>`;

    expect(await readCell('<c t="s"><v>0</v></c>', { stringsXml })).toBe(expectedText);
  });

  it('refuses a string index that is out of range', async () => {
    const archive = zipParts(buildParts({ rowsXml: '<row><c t="s"><v>3</v></c></row>' }));

    await expect(readSheets(archive)).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

describe('number formats', () => {
  const buildFormat = (id, code) => `<numFmt numFmtId="${id}" formatCode='${code}'/>`;
  const readNumber = (formatId, { formatsXml = '', trailingXml = '', workbookXml } = {}) =>
    readCell('<c s="1"><v>46328</v></c>', {
      workbookXml,
      stylesXml: `<numFmts>${formatsXml}</numFmts><cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
        <cellXfs><xf/><xf numFmtId="${formatId}"><alignment/></xf></cellXfs>${trailingXml}`,
    });

  it.each([14, 31, 57])('reads the built-in format %d as a date', async formatId => {
    expect(await readNumber(formatId)).toBe('2026-11-02');
  });

  it('counts days from 1904 when the workbook does', async () => {
    expect(await readNumber(14, { workbookXml: '<workbookPr date1904="true"/>' })).toBe(
      '2030-11-03'
    );
  });

  it('lets the workbook replace a built-in format', async () => {
    expect(await readNumber(14, { formatsXml: buildFormat(14, '[>9]"A"0') })).toBe('A46328');
  });

  it('ignores a conditional format with the same ID', async () => {
    const trailingXml = `<dxfs><dxf>${buildFormat(164, '"B"0')}</dxf></dxfs>`;

    expect(await readNumber(164, { formatsXml: buildFormat(164, '"A"0'), trailingXml })).toBe(
      'A46328'
    );
  });
});

describe('positions', () => {
  it('numbers a row without a reference from the previous one', async () => {
    const rowsXml = `${TEXT_ROW}<row r="9"/>${TEXT_ROW}`;

    expect((await readRows({ rowsXml })).map(row => row.rowNumber)).toEqual([1, 10]);
  });

  it('puts a cell without a reference after the previous one', async () => {
    const rowsXml = `<row><c r="B1"/>${buildTextCell('a')}</row>`;

    expect(await readCells({ rowsXml })).toEqual([['', '', 'a']]);
  });

  it('fills only the rows that a merged range covers', async () => {
    const cells = await readCells({
      rowsXml: `${TEXT_ROW}<row><c t="s"><v>2</v></c><c><v>7</v></c></row><row/>${TEXT_ROW.repeat(2)}`,
      trailingXml: '<mergeCells><mergeCell ref="B2:C4"/></mergeCells>',
    });

    expect(cells).toEqual([['a'], ['c', '7'], ['a', '7'], ['a']]);
  });
});

describe('XML', () => {
  it.each([
    ['namespace prefixes', xml => strToU8(xml.replace(/<\/?/g, '$&x:'))],
    ['indentation', xml => strToU8(xml.replaceAll('><', '>\r\n  <'))],
    ['spaces inside tags', xml => strToU8(xml.replace(/\/?>/g, ' $&').replaceAll('=', ' = '))],
    ['single quotes', xml => strToU8(xml.replaceAll('"', "'"))],
    ['a byte-order mark', xml => strToU8(`\uFEFF${xml}`)],
    ['UTF-16 encoding', xml => new Uint8Array(Buffer.from(`\uFEFF${xml}`, 'utf16le'))],
  ])('reads parts with %s', async (_, encodeXml) => {
    const rowsXml = `<row r="2"><c r="B2" t="s"><f>A1</f><v>2</v></c>${buildTextCell('ရ')}</row>`;

    expect(await readRows({ rowsXml }, { encodeXml })).toEqual([
      { rowNumber: 2, cells: ['', 'c', 'ရ'] },
    ]);
  });

  it('reads a row wherever a chunk ends in it', async () => {
    // The row's length is odd, so over these rows the chunks end at each of its bytes.
    const rowXml = '<x:row><!--<c>--><x:c t="str"><x:v><![CDATA[ရ</row>]]></x:v></x:c></x:row> ';
    const rowCount = 2100;
    expect(strToU8(rowXml).length % 2).toBe(1);

    const cells = await readCells({ rowsXml: rowXml.repeat(rowCount) });

    expect(cells).toEqual(Array(rowCount).fill(['ရ</row>']));
  });

  it('refuses a worksheet that its writer did not finish', async () => {
    const parts = { ...buildParts(), 'sheet0.xml': `<worksheet><sheetData>${TEXT_ROW}` };

    await expect(readSheets(zipParts(parts))).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

describe('the package', () => {
  const readSheetNames = async archive => (await readSheets(archive)).map(sheet => sheet.name);

  it('gives the visible sheets in the order of their tabs', async () => {
    const parts = buildXlsxParts([
      { name: 'R&amp;D', rowsXml: TEXT_ROW.repeat(3) },
      { name: 'Old', state: 'veryHidden', rowsXml: TEXT_ROW },
      { name: 'Sold', rowsXml: TEXT_ROW },
    ]);

    expect(await readSheetNames(zipParts(parts))).toEqual(['R&D', 'Sold']);
  });

  it('finds entries whose names have backslashes and capitals', async () => {
    const entries = Object.entries(buildParts()).map(([name, xml]) => [
      name.toUpperCase().replaceAll('/', '\\'),
      xml,
    ]);

    expect(await readSheetNames(zipParts(Object.fromEntries(entries)))).toEqual(['Stock']);
  });

  it('does without a string table that it does not use', async () => {
    const { 'xl/strings.xml': stringsXml, ...parts } = buildParts();

    expect(await readSheetNames(zipParts(parts))).toEqual(['Stock']);
  });

  it.each(['sheet0.xml', 'xl/styles.xml'])('is refused without the part %s', async name => {
    const { [name]: xml, ...parts } = buildParts();

    await expect(readSheets(zipParts(parts))).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('is refused when a part has the CRC-32 of another part', async () => {
    const rowsXmls = [TEXT_ROW, TEXT_ROW.replace('>a<', '>b<')];
    const archive = zipParts(buildXlsxParts(rowsXmls.map(rowsXml => ({ rowsXml }))));
    archive.write('>b<', archive.indexOf('>a<'));

    await expect(readSheets(archive)).rejects.toThrow('CRC-32 of sheet0.xml');
  });

  it('is refused when a part expands beyond its recorded size', async () => {
    const archive = zipParts(buildParts({ rowsXml: TEXT_ROW.repeat(100) }), { level: 1 });
    archive.writeUInt32LE(10, findDirectoryHeader(archive, 'sheet0.xml') + 24);

    await expect(readSheets(archive)).rejects.toThrow('size or CRC-32 of sheet0.xml');
  });
});

describe('limits', () => {
  const SPARSE_ROW = '<row><c r="SF1"><v>1</v></c></row>';
  const OVERSIZED_SHEETS = [
    ['Column count', { rowsXml: '<row><c r="XFD1"><v>1</v></c></row>' }],
    ['XML element length', { rowsXml: `<row>${'<c/>'.repeat(300000)}</row>` }],
    ['Cell count', { rowsXml: SPARSE_ROW.repeat(MAX_CELL_COUNT / limits.maxColumnCount + 1) }],
    ['Row count', { rowsXml: '<row><c><v>1</v></c></row>'.repeat(limits.maxItemCount + 1) }],
  ];

  const declareOversizedPart = (parts, name) => {
    const archive = zipParts(parts);
    archive.writeUInt32LE(MAX_EXPANDED_BYTES + 1, findDirectoryHeader(archive, name) + 24);
    return archive;
  };

  it.each(OVERSIZED_SHEETS)('refuses only the sheet over the limit of: %s', async (name, sheet) => {
    const parts = buildXlsxParts([sheet, { rowsXml: TEXT_ROW }]);

    const sheets = await readSheets(zipParts(parts, { level: 1 }));

    expect(sheets.map(({ error }) => error?.message)).toEqual([
      expect.stringContaining(name),
      undefined,
    ]);
  });

  it('refuses only the sheet that would expand too far', async () => {
    const parts = buildXlsxParts([{ rowsXml: TEXT_ROW }, { rowsXml: TEXT_ROW }]);

    const sheets = await readSheets(declareOversizedPart(parts, 'sheet0.xml'));

    expect(sheets.map(({ error }) => error?.code)).toEqual(['file_too_large', undefined]);
  });

  it('refuses the file when its only sheet is over a limit', async () => {
    const reading = readSheets(declareOversizedPart(buildParts(), 'sheet0.xml'));

    await expect(reading).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('does not expand a part that holds no values', async () => {
    const parts = { ...buildParts(), 'xl/media/image1.png': 'x' };

    expect(await readSheets(declareOversizedPart(parts, 'xl/media/image1.png'))).toHaveLength(1);
  });

  it('does not count formatted empty cells as columns', async () => {
    const rowsXml = `<row>${buildTextCell('a')}<c r="XFD1" s="0"/></row>`;

    expect(await readCells({ rowsXml })).toEqual([['a']]);
  });
});
