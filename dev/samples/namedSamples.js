import { formatGtin } from '../../src/domain/gtin';
import { convertItemsToRows, generateItems } from './generateItems';
import { generateProducts } from './generateProducts';
import { CLOTHING_SHOP, MYANMAR_GOLD_SHOP, WATCH_SHOP } from './shops';

const SHOWROOM_HEADERS = {
  epc: 'RFID Tag',
  stockCode: 'SKU',
  name: 'Description',
  group: 'Category',
  location: 'Counter',
};

const AMOUNT_HEADERS = { value: 'Price (Ks)', weight: 'Weight (g)' };

const MYANMAR_HEADERS = {
  epc: 'RFID နံပါတ်',
  stockCode: 'ပစ္စည်းကုဒ်',
  name: 'ပစ္စည်းအမည်',
  group: 'အမျိုးအစား',
  location: 'တည်နေရာ',
  qty: 'အရေအတွက်',
  value: 'ဈေးနှုန်း (ကျပ်)',
  weight: 'အလေးချိန် (ဂရမ်)',
};

const KYAT_PER_CENTIGRAM = 3900;
const UNPRICED_ITEM_INTERVAL = 97;

/** Gives a piece 1.5 to 25.49 g by its serial number, and the price of that much gold. */
const addAmounts = (item, index) => {
  const centigrams = 150 + (parseInt(item.epc.slice(-6), 16) % 2400);
  const isPriced = (index + 1) % UNPRICED_ITEM_INTERVAL > 0;
  const value = isPriced ? String(centigrams * KYAT_PER_CENTIGRAM) : null;
  return { ...item, value, weight: String(centigrams / 100) };
};

const defineSample = (fileName, generatorOptions, headersByField) => {
  const getItems = () => {
    const items = generateItems(generatorOptions);
    return headersByField?.value ? items.map(addAmounts) : items;
  };
  return {
    fileName,
    itemCount: generatorOptions.itemCount,
    getItems,
    getRows: () => convertItemsToRows(getItems(), headersByField),
  };
};

const TILL_HEADERS = {
  stockCode: 'SKU',
  name: 'Name',
  group: 'Category',
  epc: 'Barcode',
  value: 'Price',
  qty: 'Quantity',
};

/** A till's export: barcodes and quantities, and no EPCs. */
const defineProductSample = (fileName, itemCount) => ({
  fileName,
  itemCount,
  getItems: () => generateProducts(itemCount),
  getRows: () =>
    convertItemsToRows(
      generateProducts(itemCount).map(item => ({ ...item, epc: formatGtin(item.epc) })),
      TILL_HEADERS
    ),
});

export const SAMPLES = {
  goldShowroom: defineSample(
    'Gold showroom.xlsx',
    { itemCount: 3214 },
    { ...SHOWROOM_HEADERS, ...AMOUNT_HEADERS }
  ),
  watches: defineSample('Watches.csv', { itemCount: 412, shop: WATCH_SHOP }),
  myanmarGold: defineSample(
    'ရွှေဆိုင်.xlsx',
    { itemCount: 180, shop: MYANMAR_GOLD_SHOP },
    MYANMAR_HEADERS
  ),
  clothingShop: defineProductSample('Clothing shop.csv', 480),
  warehouse: defineSample('Clothing warehouse.csv', { itemCount: 100000, shop: CLOTHING_SHOP }),
};

/** Returns the rows of a hand-kept list that has each kind of problem row once. */
export const generateRowsWithIssues = (itemCount = 60) => {
  const items = generateItems({ itemCount });
  const overridesByIndex = {
    4: { epc: 'no tag yet' },
    9: { epc: '3.03426E+23' },
    16: { stockCode: '' },
    21: { epc: '48211907' },
    25: { qty: 'two' },
    30: { qty: 0 },
    38: { epc: items[29].epc },
  };
  const totalRow = { name: 'Total', qty: itemCount };
  return convertItemsToRows(
    [...items.map((item, index) => ({ ...item, ...overridesByIndex[index] })), totalRow],
    { ...SHOWROOM_HEADERS, qty: 'Qty' }
  );
};
