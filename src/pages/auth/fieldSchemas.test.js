import { EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA, RESET_CODE_SCHEMA } from './fieldSchemas';

it.each([
  [' Owner@Shop.example ', true],
  ['ဆိုင်@shop.com.mm', true],
  ['owner@shop', false],
  ['owner@shop..com', false],
  ['the owner@shop.example', false],
  [undefined, false],
])('reports the validity of the email %p as %p', (email, expected) => {
  expect(EMAIL_SCHEMA.isValidSync(email)).toBe(expected);
});

it.each([
  [7, 'a', false],
  [8, 'a', true],
  [128, 'က', true],
  [129, 'က', false],
  [4, '🔑', false],
])('reports the validity of a new password of %i × %s as %p', (count, character, expected) => {
  expect(NEW_PASSWORD_SCHEMA.isValidSync(character.repeat(count))).toBe(expected);
});

it('keeps the spaces around a password', () => {
  expect(NEW_PASSWORD_SCHEMA.validateSync(' password ')).toBe(' password ');
});

it('removes the spaces from a pasted reset code', () => {
  expect(RESET_CODE_SCHEMA.validateSync(' 0123 4567\n')).toBe('01234567');
});

it('accepts a reset code in Myanmar digits', () => {
  expect(RESET_CODE_SCHEMA.validateSync('၀၁၂၃၄၅၆၇')).toBe('01234567');
});

it.each(['1234567', '123456789', '1234567a', undefined])('rejects the reset code %p', code => {
  expect(RESET_CODE_SCHEMA.isValidSync(code)).toBe(false);
});
