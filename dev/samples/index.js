export { convertItemsToRows, generateItems } from './generateItems';
export { buildGtin, generateProducts, listProductEpcs } from './generateProducts';
export { generateRowsWithIssues, SAMPLES } from './namedSamples';
export { serializeFile, serializeWorkbook } from './serializeFile';
export { getSheetLink } from './sheetLinks';
export { CLOTHING_SHOP, JEWELLERY_SHOP, MYANMAR_GOLD_SHOP, WATCH_SHOP } from './shops';
