import { JEWELLERY_SHOP } from './shops';

const LEHMER_MODULUS = 2 ** 31 - 1;
const LEHMER_MULTIPLIER = 48271;
const FIRST_SERIAL_NUMBER = 0x4cb2f;

/** Returns a seeded function that draws a whole number below its argument. */
const createIntegerGenerator = seed => {
  let state = (seed % (LEHMER_MODULUS - 1)) + 1;
  return limit => {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state % limit;
  };
};

/**
 * Returns a realistic stock list with unique EPCs. Equal arguments give equal items.
 *
 * @param {{ itemCount: number, seed?: number, shop?: import('./shops').Shop }} options
 * @returns {import('../../src/domain/records').StockItem[]}
 */
export const generateItems = ({ itemCount, seed = 1, shop = JEWELLERY_SHOP }) => {
  const drawInteger = createIntegerGenerator(seed);
  const drawElement = elements => elements[drawInteger(elements.length)];
  const totalWeight = shop.ranges.reduce((sum, range) => sum + range.weight, 0);

  const items = [];
  let serialNumber = FIRST_SERIAL_NUMBER;
  let cumulativeWeight = 0;
  for (const { group, code, weight, names } of shop.ranges) {
    cumulativeWeight += weight;
    const endIndex = Math.round((itemCount * cumulativeWeight) / totalWeight);
    for (let codeNumber = 1000; items.length < endIndex; codeNumber += 1 + drawInteger(9)) {
      const name = `${drawElement(names)} ${drawElement(shop.variants)}`;
      const tagCount = Math.min(1 + drawInteger(shop.maxTagsPerCode), endIndex - items.length);
      for (let tagIndex = 0; tagIndex < tagCount; tagIndex += 1) {
        const epc = shop.epcPrefix + serialNumber.toString(16).toUpperCase().padStart(8, '0');
        const location = drawElement(shop.locations);
        items.push({
          epc,
          stockCode: `${code}-${codeNumber}`,
          name,
          group,
          location,
          qty: 1,
          value: null,
          weight: null,
        });
        serialNumber += 1 + drawInteger(2000);
      }
    }
  }
  return items;
};

const HEADERS_BY_FIELD = {
  epc: 'EPC',
  stockCode: 'SKU',
  name: 'Name',
  group: 'Group',
  location: 'Location',
  qty: 'Qty',
};

/** Returns a header row and one row for each item. */
export const convertItemsToRows = (items, headersByField = HEADERS_BY_FIELD) => {
  const fields = Object.keys(headersByField);
  return [Object.values(headersByField), ...items.map(item => fields.map(field => item[field]))];
};
