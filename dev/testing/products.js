import { TAG_ENCODING } from '../../src/domain/tagEncoding';
import { buildGtin, listProductEpcs } from '../samples/generateProducts';
import { buildItem, buildStockList } from './builders';

/** What makes `buildStockList` a barcode list. */
export const BARCODE_LIST_FIELDS = {
  name: 'Clothing',
  importOptions: { ...buildStockList().importOptions, tagEncoding: TAG_ENCODING.BARCODE },
};

/** Returns one row of a barcode list. Rows with an equal `index` are of one product. */
export const buildProduct = (index, qty, overrides) =>
  buildItem({
    epc: buildGtin(index),
    stockCode: `TS-${index}`,
    name: 'Plain tee',
    group: 'Tops',
    location: 'Floor',
    qty,
    ...overrides,
  });

/** Returns `count` tags of the product `index`, in ascending order. */
export const listTags = (index, count, firstSerial) =>
  listProductEpcs(buildGtin(index), count, firstSerial);
