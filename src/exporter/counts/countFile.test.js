import { utils, write } from 'xlsx';

import { buildCheck, fillFile } from '../../../dev/testing/countFiles';
import { buildProduct, listTags } from '../../../dev/testing/products';

let check;

beforeAll(async () => {
  const items = [buildProduct(0, 9), buildProduct(1, 9)];
  check = await buildCheck({ items, epcs: [...listTags(0, 2), ...listTags(1, 12)] });
});

describe('delimited text', () => {
  // `<` and `>` stand for the quantities of the two products.
  it.each([
    ['semicolons and CRLF', 'SKU;Price;Qty\r\nTS-0;1,50;<\r\nTS-1;007;>\r\n'],
    ['tabs and no final line end', 'SKU\tQty\nTS-0\t<\nTS-1\t>'],
    ['mixed line ends', 'SKU,Qty\r\r\nTS-0,<\rTS-1,>\n'],
    ['a byte-order mark and Myanmar text', '\uFEFFSKU,Name,Qty\nTS-0,လုံချည်,<\nTS-1,👕,>\n'],
    ['title rows and empty rows', 'Stock report\n\nSKU,Name,Qty\n\nTS-0,Tee,<\n,,\nTS-1,Tee,>\n\n'],
    ['a separator line', 'sep=;\r\nSKU;Qty\r\nTS-0;<\r\nTS-1;>\r\n'],
    ['every field quoted', '"SKU","Qty","Note"\n"TS-0","<",""\n"TS-1",">","a"\n'],
    ['line breaks and quotes in a field', 'SKU,Name,Qty\nTS-0,"a,\r\nTS-1,""b""",<\nTS-1,"",>\n'],
    ['quotes that are only text', 'SKU,Name,Qty\nTS-0,"Lucky" tee,<\nTS-1,12" tee,>\n'],
    ['spaces and formulas', 'SKU,Name,Qty\n TS-0 , =1+1 ,<\nTS-1,-,>\n'],
    ['a delimiter at the end of each row', 'SKU,Qty\nTS-0,<,\nTS-1,>,\n'],
  ])('changes only the counts in a file with %s', async (_, template) => {
    const { text } = await fillFile(check, template.replace(/[<>]/g, '9'));

    expect(text).toBe(template.replace('<', '2').replace('>', '12'));
  });

  it('extends a row that ends before the count column', async () => {
    const { text } = await fillFile(check, 'SKU,Name,Qty,Count\r\nTS-0\r\nTS-1,Tee,9');

    expect(text).toBe('SKU,Name,Qty,Count\r\nTS-0,,,2\r\nTS-1,Tee,9,12');
  });

  it.each([
    ['little-endian', buffer => buffer],
    ['big-endian', buffer => buffer.swap16()],
  ])('keeps %s UTF-16', async (_, orderBytes) => {
    const encode = qty =>
      orderBytes(Buffer.from(`\uFEFFSKU\tName\tQty\r\nTS-0\tက\t${qty}\r\n`, 'utf16le'));

    const { content } = await fillFile(check, encode(9));

    expect(Buffer.from(content)).toEqual(encode(2));
  });

  it('keeps the right rows across the chunks of a large file', async () => {
    const padding = 'X-1,"two\r\nlines",1\r\n'.repeat(20000);
    const buildText = qty => `SKU,Name,Qty\r\n${padding}TS-0,Tee,${qty}\r\n${padding}`;

    expect((await fillFile(check, buildText(9))).text === buildText(2)).toBe(true);
  });

  it('refuses a file whose quotes could put a count into the wrong cell', async () => {
    const text = 'SKU,Name,Qty\nTS-0,"a,b"\t,9\nTS-1,Tee,9\n';

    await expect(fillFile(check, text)).rejects.toMatchObject({
      code: 'file_corrupt',
      details: { rowNumber: 2 },
    });
  });

  it('names the file after the original and the check', async () => {
    const { fileName } = await fillFile(check, 'SKU\tQty\nTS-0\t9', { fileName: 'Items #2.tsv' });

    expect(fileName).toBe('Items 2_counted_20270110-0900.tsv');
  });
});

describe('a workbook', () => {
  const fillWorkbook = rows => {
    const bytes = write(utils.book_new(utils.aoa_to_sheet(rows), 'Items'), { type: 'buffer' });
    return fillFile(check, bytes, { fileName: 'items.xlsx' });
  };

  it('comes back as CSV that starts at its header, with equally long rows', async () => {
    const rows = [['Item library'], [], ['SKU', 'Name', 'Qty', 'Note'], ['TS-0', 'Tee, "S"', 9]];

    const { fileName, text } = await fillWorkbook(rows);

    expect([fileName, text]).toEqual([
      'items_counted_20270110-0900.csv',
      '\uFEFFSKU,Name,Qty,Note\r\nTS-0,"Tee, ""S""",2,\r\n',
    ]);
  });

  it.each([
    ['text with leading zeros', '004510', '004510'],
    ['a number that is formatted with zeros', { t: 'n', v: 4510, z: '000000' }, '004510'],
    ['a barcode', 8901234567890, '8901234567890'],
    [
      'a barcode in scientific format',
      { t: 'n', v: 8901234567890, z: '0.00E+00' },
      '8901234567890',
    ],
    ['a number of 16 digits', 8901234567890123, '8901234567890123'],
    ['a price', { t: 'n', v: 1250.5, z: '#,##0.00' }, '1250.50'],
    ['a number that its format rounds', { t: 'n', v: 1.2345, z: '0.00' }, '1.2345'],
    ['a date', { t: 'n', v: 46397, z: 'd/m/yy' }, '2027-01-10'],
    ['a negative number as text', '-2', '-2'],
    ['a list as text', '- Cotton (100%)', '- Cotton (100%)'],
    ['a formula as text', '=1+1', `"'=1+1"`],
    ['a function as text', '@SUM(A1)', `"'@SUM(A1)"`],
  ])('writes %s', async (_, cell, expectedText) => {
    const { text } = await fillWorkbook([
      ['SKU', 'Qty', 'Other'],
      ['TS-0', 9, cell],
    ]);

    expect(text.split('\r\n')[1]).toBe(`TS-0,2,${expectedText}`);
  });
});
