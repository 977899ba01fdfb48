import { formatGtin } from '../../src/domain/gtin';
import { convertItemsToRows, generateItems } from './generateItems';
import { generateProducts, splitByLocation } from './generateProducts';
import { buildShortNumber } from './shortNumbers';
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

const TRAY_COUNT = 60;
const LOOSE_ITEM_INTERVAL = 4;

/** Moves three in four pieces to trays of equal size, which follow the order of the list. */
const addTray = (item, index, items) => {
  if (index % LOOSE_ITEM_INTERVAL === LOOSE_ITEM_INTERVAL - 1) return item;
  return { ...item, location: `Tray ${1 + Math.floor((index * TRAY_COUNT) / items.length)}` };
};

const addShortNumber = (item, index) => ({ ...item, epc: buildShortNumber(index) });

const defineSample = (
  fileName,
  { mapItem = item => item, ...generatorOptions },
  headersByField
) => {
  const getItems = () => {
    const items = generateItems(generatorOptions).map(mapItem);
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
  location: 'Location',
  value: 'Price ($)',
  qty: 'Quantity',
};

/** A till's export: barcodes and quantities, and no EPCs. */
const defineProductSample = (fileName, itemCount) => {
  const getItems = () => generateProducts(itemCount).flatMap(splitByLocation);
  const formatBarcode = item => ({ ...item, epc: formatGtin(item.epc) });
  return {
    fileName,
    itemCount,
    getItems,
    getRows: () => convertItemsToRows(getItems().map(formatBarcode), TILL_HEADERS),
  };
};

export const SAMPLES = {
  goldShowroom: defineSample(
    'Gold showroom.xlsx',
    { itemCount: 3214, mapItem: addTray },
    { ...SHOWROOM_HEADERS, ...AMOUNT_HEADERS }
  ),
  watches: defineSample('Watches.csv', { itemCount: 412, shop: WATCH_SHOP }),
  myanmarGold: defineSample(
    'ရွှေဆိုင်.xlsx',
    { itemCount: 180, shop: MYANMAR_GOLD_SHOP },
    MYANMAR_HEADERS
  ),
  clothingShop: defineProductSample('Clothing shop.csv', 480),
  shortNumbers: defineSample(
    'Short tag numbers.csv',
    { itemCount: 240, seed: 7, mapItem: addShortNumber },
    SHOWROOM_HEADERS
  ),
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
