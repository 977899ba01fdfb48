import { calculateCheckDigit, listSgtins } from '../../src/domain/gtin';
import { generateItems } from './generateItems';
import { CLOTHING_SHOP } from './shops';

// GS1 keeps the prefix 952 for examples.
const COMPANY_PREFIX = '09521234';
const COMPANY_PARTITION = 5;
const RETAIL_FILTER_VALUE = 1;
const SERIAL_DIGIT_COUNT = 9;

/** Returns a GTIN-14 for each `index` below 100,000. */
export const buildGtin = index => {
  const digits = COMPANY_PREFIX + String(index).padStart(5, '0');
  return digits + calculateCheckDigit(digits);
};

/** Returns the SGTIN-96 EPCs of `count` units of a product, numbered from `firstSerial`. */
export const listProductEpcs = (gtin, count, firstSerial = 1) => {
  const sgtin = listSgtins(gtin)[COMPANY_PARTITION].setFilter(RETAIL_FILTER_VALUE).setSerial(0);
  const prefix = sgtin.toHexString().slice(0, -SERIAL_DIGIT_COUNT);
  return Array.from(
    { length: count },
    (_, index) =>
      prefix + (firstSerial + index).toString(16).toUpperCase().padStart(SERIAL_DIGIT_COUNT, '0')
  );
};

/** Returns the items of a barcode list, one for each product, with 0 to 12 units. */
export const generateProducts = productCount =>
  generateItems({ itemCount: productCount, shop: { ...CLOTHING_SHOP, maxTagsPerCode: 1 } }).map(
    (item, index) => ({
      ...item,
      epc: buildGtin(index),
      location: null,
      qty: (index * 5 + 4) % 13,
      value: String(19 + (index % 9) * 5),
    })
  );
