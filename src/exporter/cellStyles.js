import { LIGHT_COLORS } from '../theme/colors';

// Each style is in the format of write-excel-file.

export const DEFAULT_FONT = { fontFamily: 'Calibri', fontSize: 11 };

/** With the `@` format, a spreadsheet program also keeps whatever is typed in later as text. */
export const LABEL_STYLE = {
  type: String,
  format: '@',
  align: 'left',
  alignVertical: 'center',
  wrap: true,
};

export const TEXT_STYLE = {
  ...LABEL_STYLE,
  bottomBorderStyle: 'thin',
  bottomBorderColor: LIGHT_COLORS.border,
};

export const NUMBER_STYLE = { ...TEXT_STYLE, type: Number, format: '#,##0', align: 'center' };

export const AMOUNT_STYLE = { ...NUMBER_STYLE, align: 'right' };

export const MUTED_STYLE = { textColor: LIGHT_COLORS.textMuted };

/** Returns the height in points of a row of text. It leaves room for stacked Myanmar letters. */
export const getRowHeight = lineCount => 4 + 18 * lineCount;

/** Returns the header cell of a column whose other cells have `columnStyle`. */
export const buildHeaderCell = (title, columnStyle) => ({
  ...LABEL_STYLE,
  value: title,
  align: columnStyle.align,
  indent: columnStyle.align === 'right' ? 1 : undefined,
  height: getRowHeight(2),
  fontWeight: 'bold',
  textColor: LIGHT_COLORS.onPanel,
  backgroundColor: LIGHT_COLORS.panel,
});
