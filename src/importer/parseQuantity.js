import limits from '../domain/limits.json';

// Myanmar and full-width digits. Each set starts at a multiple of 16.
const OTHER_DIGIT_PATTERN = /[\u1040-\u1049\uFF10-\uFF19]/g;

// The first group is the whole number. A comma before three digits separates thousands, and a
// single point is the decimal mark.
const QUANTITY_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.0+)?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,]0+)?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),0+$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
  /^[+']?(\d+)(?:[.,]0*)?$/,
];

/** Returns the whole number that trimmed `text` holds, or `null` if it holds anything else. */
export const parseQuantity = text => {
  const asciiText = text.replace(OTHER_DIGIT_PATTERN, digit => digit.charCodeAt(0) % 16);
  for (const pattern of QUANTITY_PATTERNS) {
    const match = pattern.exec(asciiText);
    if (!match) continue;
    const quantity = Number(match[1].replace(/\D/g, ''));
    return quantity <= limits.maxQty ? quantity : null;
  }
  return null;
};

/**
 * Returns `parseQuantity` for a column that starts with `sampleTexts`. A program that writes 25 as
 * `25.000` writes no bare `3`, so beside one the point can separate thousands and the value is
 * rejected, unless another value shows a decimal point.
 */
export const createQuantityParser = sampleTexts => {
  const isPointAmbiguous =
    sampleTexts.some(text => /^[1-9]\d{0,2}$/.test(text)) &&
    !sampleTexts.some(text => /^0\.|\.\d\d?$/.test(text));
  return text =>
    isPointAmbiguous && /^[1-9]\d{0,2}\.000$/.test(text) ? null : parseQuantity(text);
};
