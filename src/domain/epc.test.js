import { normalizeEpc, validateEpc } from './epc';

it.each([
  ['lower case', 'e2801160abcd'],
  ['spaces', ' E280 1160\u00A0ABCD '],
  ['zero-width characters', '\u200BE2801160\u200CABCD\uFEFF'],
  ['an apostrophe guard', "'E2801160ABCD"],
  ['a formula guard', '="E2801160ABCD"'],
  ['a 0x prefix', '0xE2801160ABCD'],
  ['hyphens between unequal groups', 'E280-1160ABCD'],
  ['colons', 'E2:80:11:60:AB:CD'],
  ['several at once', "'0xe280-1160 abcd"],
])('normalizes an EPC with %s', (_, text) => {
  expect(normalizeEpc(text)).toBe('E2801160ABCD');
});

it.each(['A1B2C3D4', 'AB'.repeat(32), '30341234E5678901', '00001234'])('accepts %s', epc => {
  expect(validateEpc(epc)).toBeNull();
});

it.each([
  [' \u200B', 'epc_empty'],
  ['3.00834E+23', 'epc_precision_lost'],
  ['3,00834e23', 'epc_precision_lost'],
  ['E28O1160', 'epc_not_hex'],
  ['-12345678', 'epc_not_hex'],
  ['2026-11-02', 'epc_not_hex'],
  ['02-11-2026', 'epc_not_hex'],
  ['12-11-26 10:30', 'epc_not_hex'],
  ['2-Feb-2026', 'epc_not_hex'],
  ['2026-11-02 09:15:00', 'epc_not_hex'],
  ['A1B2C3', 'epc_length_invalid'],
  ['A1B2C3D4E', 'epc_length_invalid'],
  ['AB'.repeat(33), 'epc_length_invalid'],
])('rejects "%s" as %s', (text, expectedReason) => {
  expect(validateEpc(normalizeEpc(text))).toBe(expectedReason);
});
