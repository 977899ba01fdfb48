import {
  calculateCheckDigit,
  convertToGtin14,
  createGtinDecoder,
  decodeGtin,
  formatGtin,
} from './gtin';

// Header, filter 1, partition, company prefix, indicator and item reference, serial number.
const packSgtin96 = (partition, companyBitCount, company, item, serial = 5) =>
  [
    [0x30, 8],
    [1, 3],
    [partition, 3],
    [company, companyBitCount],
    [item, 44 - companyBitCount],
    [serial, 38],
  ]
    .map(([value, bitCount]) => value.toString(2).padStart(bitCount, '0'))
    .join('')
    .replace(/.{4}/g, bits => parseInt(bits, 2).toString(16).toUpperCase());

it('calculates a check digit', () => {
  expect(calculateCheckDigit('629104150021')).toBe(3);
});

describe('convertToGtin14', () => {
  it.each([
    ['GTIN-8', '96385074', '00000096385074'],
    ['UPC-A', '036000291452', '00036000291452'],
    ['UPC-A without its leading zero', '36000291452', '00036000291452'],
    ['EAN-13', '6291041500213', '06291041500213'],
    ['GTIN-14', '80614141123458', '80614141123458'],
  ])('pads %s', (_, barcode, expectedGtin) => {
    expect(convertToGtin14(barcode)).toBe(expectedGtin);
  });

  it.each(['6291041500214', '6.29104E+12', '006291041500213', '17', ''])('refuses "%s"', text => {
    expect(convertToGtin14(text)).toBeNull();
  });
});

it.each(['96385074', '036000291452', '6291041500213', '80614141123458'])(
  'formats %s as its label does',
  barcode => {
    expect(formatGtin(convertToGtin14(barcode))).toBe(barcode);
  }
);

describe.each([
  ['decodeGtin', decodeGtin],
  ['createGtinDecoder', createGtinDecoder()],
])('%s', (_, decodeEpc) => {
  it.each([
    [0, 40, 61414112345, 8],
    [1, 37, 6141411234, 85],
    [2, 34, 614141123, 845],
    [3, 30, 61414112, 8345],
    [4, 27, 6141411, 82345],
    [5, 24, 614141, 812345],
    [6, 20, 61414, 8112345],
  ])('decodes partition %i', (...fields) => {
    expect(decodeEpc(packSgtin96(...fields))).toBe('80614141123458');
  });

  it('ignores the highest bits of the serial number', () => {
    expect(decodeEpc(packSgtin96(5, 24, 614141, 812345, 2 ** 38 - 1))).toBe('80614141123458');
  });

  it('decodes SGTIN-198', () => {
    const epc = '3674257BF6B7A659B2C2BF100000000000000000000000000000';

    expect(decodeEpc(epc)).toBe('70614141123451');
  });

  it.each([
    ['another scheme', 'E28068940000501A7C3D11A4'],
    ['the reserved partition', '303CFFFFFFFFFFFFFFFFFFFF'],
    ['a company prefix with too many digits', packSgtin96(6, 20, 1000000, 1)],
    ['an EPC that is too short for its header', '3674257BF6B7A659B2C2BF10'],
  ])('gives no GTIN for %s', (description, epc) => {
    expect(decodeEpc(epc)).toBeNull();
  });
});
