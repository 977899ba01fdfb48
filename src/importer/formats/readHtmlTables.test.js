import { readHtmlTables } from './readHtmlTables';

const readCells = async rowsHtml => {
  const [sheet] = await readHtmlTables(`<table>${rowsHtml}</table>`);
  return sheet.rows.map(row => row.cells.map(cell => cell.trim()));
};

it.each([
  ['entities', 'Pav&eacute; &#4096; &amp;lt;', 'Pavé က &lt;'],
  ['formatted words', '<b>Gold</b> <i>ring</i>\n  18K', 'Gold ring 18K'],
  ['line breaks', '<p>Gold</p>ring<br style="color: red">18K', 'Gold\nring\n18K'],
  ['unescaped angle brackets', 'Ring < 2 g, > 1 g', 'Ring < 2 g, > 1 g'],
  ['a hidden note', '<comment>Ask<br>first</comment>RG-1', 'RG-1'],
  ['a nested table', '<table><tr><td>Gold<td>ring</table>', 'Gold ring'],
])('reads a cell with %s', async (_, cellHtml, expectedText) => {
  const cells = await readCells(`<tr><td>${cellHtml}</td><td>Safe</td></tr>`);

  expect(cells).toEqual([[expectedText, 'Safe']]);
});

it.each([
  ['omitted closing tags', '<tr><td><font>a<td>b<tr><td>c<td>d', 'a,b;c,d'],
  ['an omitted row tag', '<thead><th>a</th><th>b</th></thead><tr><td>c<td>d', 'a,b;c,d'],
  ['a self-closing cell', '<tr><td>a</td><td/><td>b</td></tr>', 'a,,b'],
  ['a column span', '<tr><td colspan=2>a<td>b', 'a,,b'],
  ['a row span', '<tr><td rowspan=2>a<td>b<tr><td>c<tr><td>d<td>e', 'a,b;a,c;d,e'],
  ['a layout table around it', '<tr><td><table><tr><td>a<td>b<tr><td>c<td>d</table>', 'a,b;c,d'],
])('keeps the columns of a table with %s', async (_, rowsHtml, expectedRows) => {
  expect((await readCells(rowsHtml)).join(';')).toBe(expectedRows);
});

it('keeps cells whole across chunks', async () => {
  const cells = await readCells('<tr><td>Pav&eacute;  ring</td></tr>'.repeat(5000));

  expect(cells).toEqual(Array(5000).fill(['Pavé ring']));
});

it.each([
  ['<table><tr><td>a</td></tr><tr><td>b', 'file_corrupt'],
  ['<html><p>Sign in</p></html>', 'file_unsupported'],
])('refuses %s as %s', async (html, code) => {
  await expect(readHtmlTables(html)).rejects.toMatchObject({ code });
});
