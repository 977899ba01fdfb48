const MYANMAR_DIGITS = '၀၁၂၃၄၅၆၇၈၉';

// Both languages group digits alike. The digits are mapped here, because the platforms differ in
// their support for the `my` locale and for `numberingSystem`.
const numberFormat = new Intl.NumberFormat('en-US');

export const localizeDigits = (text, language) =>
  language === 'my' ? text.replace(/\d/g, digit => MYANMAR_DIGITS[digit]) : text;

export const formatNumber = (value, language) =>
  localizeDigits(numberFormat.format(value), language).replace('-', '−');
