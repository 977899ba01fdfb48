import { serializeCsv, serializeCsvLines } from './csv';

describe('serializeCsv', () => {
  it('starts with a byte-order mark and ends each line with CRLF', () => {
    expect(serializeCsv([['name'], ['လက်စွပ်']])).toBe('\uFEFFname\r\nလက်စွပ်\r\n');
  });
});

describe('serializeCsvLines', () => {
  it('quotes commas and quotation marks', () => {
    expect(serializeCsvLines([['Chain, 18"']])).toBe('"Chain, 18"""\r\n');
  });

  it.each(['Ring\nSize 7', 'Ring;=1+1'])('quotes %j, so that it stays one cell', text => {
    expect(serializeCsvLines([[text]])).toBe(`"${text}"\r\n`);
  });

  it('writes null as an empty cell', () => {
    expect(serializeCsvLines([['a', null, 'b']])).toBe('a,,b\r\n');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '＝1+1', '=1\n+1'])(
    'prefixes the formula %j with an apostrophe',
    text => {
      expect(serializeCsvLines([[text]])).toBe(`"'${text}"\r\n`);
    }
  );

  it('keeps a negative number a number', () => {
    expect(serializeCsvLines([[-52]])).toBe('-52\r\n');
  });
});
