import { convertToEpc, decodeAscii } from './tagLayout';

const LEFT_LAYOUT = {
  hasPcWord: false,
  isAscii: false,
  prefix: '',
  padSide: 'left',
  padding: '0',
  length: 24,
  maxDigitCount: 23,
};

it.each([
  ['hex', 'e280 1160', 'E2801160'],
  ['hex', 'urn:epc:tag:sgtin-96:3.0614141.812345.6789', '3074257BF7194E4000001A85'],
  ['number', '78912', '000000000000000000078912'],
  ['number', '၇၈၉၁၂', '000000000000000000078912'],
  ['number', 'E28011606000020900000001', 'E28011606000020900000001'],
  ['number', '1'.repeat(25), `000${'1'.repeat(25)}`],
  ['text', 'Bg-1', '42672D310000000000000000'],
  ['text', 'ABCDEFGHIJKLM', '4142434445464748494A4B4C4D00'],
])('converts the %s value %s without a layout', (tagEncoding, value, epc) => {
  expect(convertToEpc(value, { tagEncoding })).toBe(epc);
});

it.each([
  ['hex', 'urn:epc:tag:sgtin-96:3.0614141.81234567.6789'],
  ['hex', 'urn:epc:tag:sgtin-96:9.0614141.812345.6789'],
  ['hex', 'urn:epc:tag:sgtin-96:3.0614141.812345.274877906944'],
  ['hex', 'urn:epc:tag:sgtin-96:3.06.812345.1'],
  ['number', 'GR-1'],
  ['text', 'ရွှေ'],
])('has no EPC for the %s value %s', (tagEncoding, value) => {
  expect(convertToEpc(value, { tagEncoding })).toBeNull();
});

it('leaves a whole EPC as it is under a layout for short values', () => {
  const epc = 'E28011606000020900000001';
  const tagLayout = { ...LEFT_LAYOUT, prefix: 'BEEF' };

  expect(convertToEpc(epc, { tagEncoding: 'hex', tagLayout })).toBe(epc);
});

it.each([
  ['47522D353532340000000000', 'GR-5524'],
  ['BEEF00004E4B2D3331383537', 'NK-31857'],
  ['E2800B2C95F374C353AE4A76', null],
  ['000000000000000000000000', null],
])('decodes %s as %s', (epc, text) => {
  expect(decodeAscii(epc)).toBe(text);
});
