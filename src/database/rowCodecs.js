import {
  buildEmptyRow,
  RESULT_FIELDS,
  STORED_ITEM_FIELDS,
  TAG_NOTE_FIELDS,
  TAG_READ_FIELDS,
} from '../domain/fields';

/**
 * @typedef {Object<string, any[]>} Columns Rows as they are stored and sent: the values of each
 *   field under its name. `null` is empty, and a field that is empty in every row is left out.
 */

/** @param {Columns} columns */
export const countRows = columns => Object.values(columns)[0].length;

/** @param {Columns} columns */
export const sliceColumns = (columns, startIndex, rowCount) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, values]) => [
      name,
      values.slice(startIndex, startIndex + rowCount),
    ])
  );

// Most optional fields are empty in every row, and a loop passes over those faster than `some`.
const hasValue = (rows, name, emptyValue) => {
  for (let index = 0; index < rows.length; index += 1) {
    if ((rows[index][name] ?? emptyValue) !== emptyValue) return true;
  }
  return false;
};

export const createRowCodec = fields => {
  const emptyRow = buildEmptyRow(fields);
  const emptyEntries = Object.entries(emptyRow);

  return {
    encode: rows => {
      const columns = {};
      for (const [name, emptyValue] of emptyEntries) {
        if (hasValue(rows, name, emptyValue))
          columns[name] = rows.map(row => row[name] ?? emptyValue);
      }
      return columns;
    },
    decode: columns => {
      const rows = Array.from({ length: countRows(columns) }, () => ({ ...emptyRow }));
      for (const [name, values] of Object.entries(columns)) {
        const emptyValue = emptyRow[name];
        for (let index = 0; index < rows.length; index += 1) {
          rows[index][name] = values[index] ?? emptyValue;
        }
      }
      return rows;
    },
  };
};

export const ITEM_CODEC = createRowCodec(STORED_ITEM_FIELDS);
export const RESULT_CODEC = createRowCodec(RESULT_FIELDS);
export const TAG_NOTE_CODEC = createRowCodec(TAG_NOTE_FIELDS);
export const TAG_READ_CODEC = createRowCodec(TAG_READ_FIELDS);
