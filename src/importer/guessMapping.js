import { ITEM_FIELDS, listFieldNames } from '../domain/fields';
import { HEADER_UNITS } from './amountUnits';

const ITEM = '(?:item|product|stock|article|goods|variant|asset|part|ကုန်ပစ္စည်း|ပစ္စည်း|ကုန်)';
const CODE = '(?:code|no|nr|num|number|id|ကုဒ်|ကုတ်|နံပါတ်|အမှတ်)';
const NAME = '(?:name|အမည်|နာမည်)';
const TAG = '(?:tags?|label|chip|uhf|တဂ်)';
const TAG_SUFFIX = `(?:${TAG}|${CODE}|rfid|hex|value|data|96)*`;

const BARCODE = `${ITEM}?(?:barcodes?|ean|upca?|gtin|ဘားကုဒ်){1,3}(?:\\d\\d?|${CODE})?`;

// A header key has no `$`.
const listUnits = field => HEADER_UNITS[field].map(word => word.replace('$', '')).filter(Boolean);
const VALUE_SUFFIX = `(?:perunit|each|in|(?:in|ex)cl?(?:vat|tax)|${listUnits('value').join('|')}){0,3}`;
const WEIGHT_SUFFIX = `(?:perunit|each|in|${listUnits('weight').join('|')}){0,3}`;
// Keyboards produce two spellings of the letter.
const PRICE = '(?:ဈေး|စျေး)';
const WEIGHT = '(?:weight|wt|အလေးချိန်)';

// Each pattern matches a whole header key. Within a field, an earlier pattern wins.
const HEADER_PATTERNS = {
  epc: [
    `(?:rfid|${TAG}|${ITEM})*epcs?${TAG_SUFFIX}`,
    'electronicproductcode(?:epc)?',
    `(?:${TAG}|${ITEM})?rfid${TAG_SUFFIX}`,
    `(?:tag|uhf|တဂ်)${TAG_SUFFIX}`,
  ],
  stockCode: [
    `stock${CODE}`,
    `${ITEM}?sku${CODE}?`,
    `${ITEM}(?:code|ကုဒ်|ကုတ်)(?:${CODE}|sku)?`,
    `${ITEM}?(?:internal)?ref(?:erence)?${CODE}?|defaultcode`,
    `${ITEM}${CODE}|assettag${CODE}?`,
    `(?:style|model|design)${CODE}`,
    `(?:code|plu|ကုဒ်|ကုတ်)${CODE}?`,
    BARCODE,
  ],
  name: [
    `${ITEM}${NAME}`,
    NAME,
    `${ITEM}?title|displayname`,
    'item|product|ကုန်ပစ္စည်း|ပစ္စည်း',
    `${ITEM}?desc(?:ription)?|particulars|ဖော်ပြချက်|အမျိုးအမည်`,
  ],
  group: [
    `${ITEM}?(?:group|အုပ်စု)${NAME}?`,
    `${ITEM}?(?:category|categories|အမျိုးအစား)${NAME}?|categid`,
    `department|dept|collection|${ITEM}?(?:type|class|family)|ဌာန|ကဏ္ဍ`,
  ],
  location: [
    `(?:${ITEM}|storage|store|current|bin|shelf)?(?:location|တည်နေရာ|နေရာ)${NAME}?`,
    `(?:location|loc|shelf|bin|zone|showcase|counter|rack|tray|area|aisle|room)${CODE}?`,
    'ကောင်တာ|စင်|ထားသည့်နေရာ',
    'warehouse|store|branch|shop|site|ဂိုဒေါင်|ဆိုင်ခွဲ|ဆိုင်',
  ],
  qty: [
    `${ITEM}?(?:qty|quantity|အရေအတွက်)(?:pcs|units)?`,
    '(?:qty|quantity|stock)?onhand(?:qty|quantity|current)?',
    // Point-of-sale exports add the name of the store.
    '(?:instock|currentquantity).*',
    '(?:qty|quantity)(?:instock|available)|(?:available|(?:variant)?inventory)(?:qty|quantity)',
    'pcs|pieces|units|(?:current|closing)?stock|(?:stock)?balance|(?:ကုန်|စတော့)?လက်ကျန်|ခုရေ',
  ],
  // These are for one unit, so "Total value" and "Stock value" do not match.
  value: [
    `(?:unit|retail|sales?|selling|list|tag|${ITEM})?price${VALUE_SUFFIX}`,
    `(?:mrp|rrp|(?:ရောင်း|ကုန်)?${PRICE}(?:နှုန်း)?)${VALUE_SUFFIX}`,
    `(?:(?:unit|purchase|${ITEM})?cost(?:price|peritem)?|purchaseprice|ဝယ်${PRICE}|အရင်း(?:${PRICE})?)${VALUE_SUFFIX}`,
    `(?:unit|item|asset|purchase|book)?(?:value|တန်ဖိုး)${VALUE_SUFFIX}`,
  ],
  weight: [
    `(?:unit|${ITEM})?${WEIGHT}${WEIGHT_SUFFIX}`,
    `(?:gross|grs?|g)${WEIGHT}${WEIGHT_SUFFIX}`,
    `(?:(?:nett?|n|gold|ရွှေ|အသားတင်)${WEIGHT}|ရွှေချိန်)${WEIGHT_SUFFIX}`,
  ],
};

const HEADER_RULES = Object.entries(HEADER_PATTERNS).flatMap(([field, sources]) =>
  sources.map(source => ({ field, pattern: new RegExp(`^(?:${source})$`) }))
);

const BARCODE_HEADER_PATTERN = new RegExp(`^${BARCODE}$`);

// Spaces, ASCII punctuation, general punctuation and the Myanmar section marks.
const IGNORED_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206F\u104A\u104B]/g;

// Point-of-sale exports add the name of the store in brackets.
const REMARK_PATTERN = /\((?:required|optional)\)|(?!^)\[.*\]$/;
const MYANMAR_PATTERN = /[\u1000-\u109F]/;
const TRANSLATION_SEPARATOR_PATTERN = /[()（）/\n]| - /;

const getHeaderKey = header =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(REMARK_PATTERN, '')
    .replace(/#$/, 'no')
    .replace(IGNORED_PATTERN, '');

/** A bilingual header, such as `Qty (အရေအတွက်)`, also has a key for each language. */
const listHeaderKeys = header => {
  const partKeys = header.split(TRANSLATION_SEPARATOR_PATTERN).map(getHeaderKey).filter(Boolean);
  const isBilingual =
    partKeys.length === 2 &&
    MYANMAR_PATTERN.test(partKeys[0]) !== MYANMAR_PATTERN.test(partKeys[1]);
  return [getHeaderKey(header), ...(isBilingual ? partKeys : [])];
};

export const isBarcodeHeader = header =>
  listHeaderKeys(header).some(key => BARCODE_HEADER_PATTERN.test(key));

/** Returns the header text of each field that one of `headers` names. */
export const guessMapping = headers => {
  const keysByColumn = headers.map(listHeaderKeys);
  const mapping = {};
  for (const { field, pattern } of HEADER_RULES) {
    if (field in mapping) continue;
    const index = keysByColumn.findIndex(keys => keys.some(key => pattern.test(key)));
    if (index !== -1) mapping[field] = headers[index];
  }
  return mapping;
};

/**
 * Keeps the entries of a list's mapping that `headers` still has. Guesses a field that lost its
 * column, and any other field only among the columns that are new since the last import.
 */
export const restoreMapping = ({ mapping, importOptions }, headers) => {
  const unusedHeaders = headers.filter(header => !Object.values(mapping).includes(header));
  const newHeaders = unusedHeaders.filter(header => !importOptions.headers.includes(header));
  const keptEntries = Object.entries(mapping).filter(([, header]) => headers.includes(header));
  const replacementEntries = Object.entries(guessMapping(unusedHeaders)).filter(
    ([field]) => field in mapping
  );
  return {
    ...guessMapping(newHeaders),
    ...Object.fromEntries([...replacementEntries, ...keptEntries]),
  };
};

export const listUnmappedFields = mapping =>
  listFieldNames(ITEM_FIELDS.filter(({ name, isRequired }) => isRequired && !mapping[name]));
