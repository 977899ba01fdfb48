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

const MAX_FLOOR_UNIT_COUNT = 3;
const EMPTY_RAIL_INTERVAL = 23;

/** Returns the rows of a product for the shop floor and, if units remain, the stock room. */
export const splitByLocation = (item, index) => {
  const isRailEmpty = (index + 1) % EMPTY_RAIL_INTERVAL === 0;
  const floorCount = isRailEmpty ? 0 : Math.min(item.qty, MAX_FLOOR_UNIT_COUNT);
  const floorRow = { ...item, location: 'Shop floor', qty: floorCount };
  const stockRoomRow = { ...item, location: 'Stock room', qty: item.qty - floorCount };
  return stockRoomRow.qty > 0 ? [floorRow, stockRoomRow] : [floorRow];
};
