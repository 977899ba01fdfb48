/**
 * @typedef {object} Shop The vocabulary of a generated stock list.
 * @property {string} epcPrefix The first 16 of 24 digits.
 * @property {{ group: string, code: string, weight: number, names: string[] }[]} ranges
 * @property {string[]} variants One is appended to each name.
 * @property {string[]} locations
 * @property {number} maxTagsPerCode How many tagged pieces can share a stock code.
 */

const defineRange = (group, code, weight, names) => ({
  group,
  code,
  weight,
  names: names.split(', '),
});

/** @type {Shop} */
export const JEWELLERY_SHOP = {
  epcPrefix: '3034257BF400B780',
  ranges: [
    defineRange('Rings', 'RG', 860, 'Ruby ring, Plain band, Jade signet ring, Sapphire halo ring'),
    defineRange('Necklaces', 'NK', 702, 'Rope chain, Box chain, Pearl strand, Figaro chain'),
    defineRange('Earrings', 'ER', 688, 'Ruby studs, Small hoops, Pearl drops, ပတ္တမြားနားကပ်'),
    defineRange('Bangles', 'BG', 534, 'Jade bangle, Hinged bangle, Twist cuff, ရွှေလက်ကောက်'),
    defineRange('Pendants', 'PD', 430, 'Heart locket, Jade leaf, Spinel drop, နီလာဆွဲသီး'),
  ],
  variants: ['14K', '18K', '22K', '24K'],
  locations: ['Front counter', 'Safe', 'Window', 'Showcase 2'],
  maxTagsPerCode: 1,
};

/** @type {Shop} */
export const WATCH_SHOP = {
  epcPrefix: 'E28011606000020A',
  ranges: [
    defineRange('Automatic', 'AU', 4, 'Diver 200 m, Field watch, Open heart, Pilot day-date'),
    defineRange('Quartz', 'QZ', 5, 'Slim dress watch, Chronograph, Solar sport, Square classic'),
    defineRange('Straps', 'ST', 2, 'Leather strap, Mesh bracelet, Rubber strap'),
  ],
  variants: ['black', 'blue', 'steel', 'rose gold'],
  locations: ['Wall case', 'Island case', 'Safe'],
  maxTagsPerCode: 3,
};

/** @type {Shop} */
export const CLOTHING_SHOP = {
  epcPrefix: '3036450E041C1200',
  ranges: [
    defineRange('Tops', 'TS', 6, 'Cotton T-shirt, Oxford shirt, Polo shirt, ရှပ်အင်္ကျီ'),
    defineRange('Bottoms', 'JN', 4, 'Slim jeans, Chino shorts, Wide trousers, ဘောင်းဘီရှည်'),
    defineRange('Dresses', 'DR', 3, 'Linen dress, Wrap dress, ဂါဝန်'),
    defineRange('လုံချည်', 'LG', 3, 'ပိုးလုံချည်, ချည်ပုဆိုး, ချိတ်ထဘီ'),
  ],
  variants: ['navy, S', 'navy, M', 'white, M', 'white, L', 'olive, L', 'black, XL'],
  locations: ['Shop floor', 'Rail A', 'Rail B', 'Stockroom', 'ဂိုဒေါင် ၁', 'ဂိုဒေါင် ၂'],
  maxTagsPerCode: 12,
};

/** @type {Shop} */
export const MYANMAR_GOLD_SHOP = {
  epcPrefix: 'E2801191A5030060',
  ranges: [
    defineRange('လက်စွပ်', 'LS', 4, 'ရွှေလက်စွပ်, ပတ္တမြားလက်စွပ်, စိန်လက်စွပ်'),
    defineRange('ဆွဲကြိုး', 'SK', 3, 'ရွှေဆွဲကြိုး, ပုလဲဆွဲကြိုး'),
    defineRange('လက်ကောက်', 'LK', 2, 'ရွှေလက်ကောက်, ကျောက်စိမ်းလက်ကောက်'),
    defineRange('နားကပ်', 'NG', 2, 'ပတ္တမြားနားကပ်, နီလာနားကပ်'),
  ],
  variants: ['၁၅ ပဲရည်', '၁၆ ပဲရည်'],
  locations: ['ကောင်တာ ၁', 'ကောင်တာ ၂', 'မီးခံသေတ္တာ'],
  maxTagsPerCode: 1,
};
