/**
 * @typedef {object} Field One property of a row. Storage and sync address it by name.
 * @property {string} name
 * @property {any} [emptyValue] What a row without the field has. The default is `null`.
 * @property {string} [type] Of an item field: a `FIELD_TYPE` value, which selects its cell parser.
 * @property {boolean} [isRequired] Of an item field: an import needs a column for it.
 * @property {number} [columnWidth] Of an item field: characters in the report and the template.
 */

export const FIELD_TYPE = {
  EPC: 'epc',
  TEXT: 'text',
  /** Text that many items share. */
  LABEL: 'label',
  QUANTITY: 'quantity',
  /** An exact decimal, as `amounts.js` describes it. Its unit is stored with the list. */
  AMOUNT: 'amount',
};

export const NUMBER_TYPES = [FIELD_TYPE.QUANTITY, FIELD_TYPE.AMOUNT];

/** @type {Field[]} In the order of Match columns. */
export const ITEM_FIELDS = [
  // Upper-case hexadecimal.
  { name: 'epc', type: FIELD_TYPE.EPC, isRequired: true, columnWidth: 32 },
  { name: 'stockCode', type: FIELD_TYPE.TEXT, isRequired: true, columnWidth: 18 },
  { name: 'name', type: FIELD_TYPE.TEXT, columnWidth: 34 },
  { name: 'group', type: FIELD_TYPE.LABEL, columnWidth: 18 },
  { name: 'location', type: FIELD_TYPE.LABEL, columnWidth: 20 },
  // The units that the tag stands for.
  { name: 'qty', type: FIELD_TYPE.QUANTITY, columnWidth: 16 },
  // Each of these is for one unit.
  { name: 'value', type: FIELD_TYPE.AMOUNT, columnWidth: 18 },
  { name: 'weight', type: FIELD_TYPE.AMOUNT, columnWidth: 14 },
];

/**
 * @type {Field[]} What an item stores. `sourceTag` is the value of the tag column, where that is not
 *   the EPC. An unknown tag of a `text` list has its text there.
 */
export const STORED_ITEM_FIELDS = [...ITEM_FIELDS, { name: 'sourceTag' }];

/** @type {Field[]} What a result copies from the read of its tag. */
export const READ_FIELDS = [
  { name: 'readCount', emptyValue: 0 },
  { name: 'lastRssi' },
  { name: 'lastReadAt' },
  { name: 'foundManually', emptyValue: false },
  { name: 'foundBy' },
];

export const RESULT_FIELDS = [
  ...STORED_ITEM_FIELDS,
  { name: 'gtin' },
  { name: 'category' },
  ...READ_FIELDS,
  { name: 'note' },
  { name: 'earlierRead' },
  { name: 'foundLocation' },
  { name: 'isMisplaced', emptyValue: false },
  { name: 'locationPeaks' },
];

export const TAG_READ_FIELDS = [
  { name: 'epc' },
  { name: 'firstSeen' },
  ...READ_FIELDS,
  { name: 'earlierRead' },
  { name: 'note' },
  { name: 'locationPeaks' },
  { name: 'hasUnlocatedRead', emptyValue: false },
];

export const TAG_NOTE_FIELDS = [{ name: 'epc' }, { name: 'note' }, { name: 'changedAt' }];

export const listFieldNames = fields => fields.map(({ name }) => name);

export const AMOUNT_FIELD_NAMES = listFieldNames(
  ITEM_FIELDS.filter(({ type }) => type === FIELD_TYPE.AMOUNT)
);

export const buildEmptyRow = fields =>
  Object.fromEntries(fields.map(({ name, emptyValue = null }) => [name, emptyValue]));

/** Copies `fields` from `source` to `row`, and returns `row`. */
export const copyFields = (row, source, fields) => {
  // eslint-disable-next-line no-param-reassign
  for (const { name } of fields) row[name] = source[name];
  return row;
};
