import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getRowAmount } from '../../domain/amounts';
import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { useFormatters } from '../../hooks';
import { PRODUCT_FIELD } from '../../queries/productCounts';
import { Touchable, Typography } from '../../widgets';
import { UserMarks } from '../../widgets/results';
import { formatLocationCounts } from './formatLocationCounts';

const WIDTHS_BY_COLUMN = { expected: 58, counted: 56, difference: 46 };
const MAX_NUMBER_FONT_SCALE = 1.3;
// A number of more characters fits its column only in the smaller size.
const MAX_FULL_SIZE_LENGTH = 4;
const LONG_NUMBER_FONT_SIZE = 11;
// Below this window width per unit of font scale, the numbers leave no room for a product's name.
const MIN_SINGLE_LINE_WIDTH = 340;

/** Returns whether a row has its numbers on a line below the product. */
const useIsStacked = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_LINE_WIDTH;
};

/** Its width follows the font scale. */
const NumberCell = ({ column, ...textProps }) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_NUMBER_FONT_SCALE);
  return (
    <Typography
      align="right"
      maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
      style={[styles.number, { minWidth: WIDTHS_BY_COLUMN[column] * fontScale }]}
      {...textProps}
    />
  );
};

export const ProductColumnHeader = () => {
  const { t } = useTranslation('results');
  const isStacked = useIsStacked();

  return (
    <View aria-hidden style={styles.row}>
      {isStacked ? null : (
        <Typography variant="label" color="textMuted" style={styles.product}>
          {t('products.columns.product')}
        </Typography>
      )}
      {Object.keys(WIDTHS_BY_COLUMN).map(column => (
        <NumberCell key={column} column={column} variant="label" color="textMuted">
          {t(`products.columns.${column}`)}
        </NumberCell>
      ))}
    </View>
  );
};

const getDifferenceStyle = difference => {
  if (difference === 0) return { sign: '', color: 'textMuted' };
  return difference < 0 ? { sign: '−', color: 'missing' } : { sign: '+', color: 'extra' };
};

/** The value and weight of the difference of a product. */
const DifferenceAmounts = ({ product, amountUnits }) => {
  const { t } = useTranslation('import');
  const { formatAmount } = useFormatters();
  const { difference } = product;
  const fieldNames = AMOUNT_FIELD_NAMES.filter(name => product[name]);
  if (difference === 0 || fieldNames.length === 0) return null;

  const formatField = name => {
    const amount = getRowAmount(product, name, Math.abs(difference));
    return `${t(`fields.${name}`)} ${formatAmount(amount, amountUnits[name])}`;
  };
  return (
    <Typography variant="caption" color={getDifferenceStyle(difference).color}>
      {fieldNames.map(formatField).join(' · ')}
    </Typography>
  );
};

/** A `ProductCount`: expected, counted and their difference. Pressing it shows its tags. */
export const ProductRow = memo(({ product, session, onOpenScope }) => {
  const { t } = useTranslation('results');
  const formatters = useFormatters();
  const isStacked = useIsStacked();
  const { formatNumber } = formatters;
  const { gtin, stockCode, name, expectedCount, countedCount, difference, locationCounts } =
    product;
  const { sign, color } = getDifferenceStyle(difference);
  const cells = [
    { column: 'expected', text: formatNumber(expectedCount) },
    { column: 'counted', text: formatNumber(countedCount) },
    {
      column: 'difference',
      text: sign + formatNumber(Math.abs(difference)),
      variant: 'bodyStrong',
      color,
    },
  ];
  const title = [stockCode, name].filter(Boolean).join(' ');

  return (
    <Touchable
      testID="product-row"
      aria-label={t('products.rowLabel', { title, expectedCount, countedCount })}
      onPress={() => onOpenScope({ field: PRODUCT_FIELD, key: gtin, value: stockCode }, difference)}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={isStacked ? styles.stackedProduct : styles.product}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {stockCode}
        </Typography>
        {name ? (
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            {name}
          </Typography>
        ) : null}
        {locationCounts.length > 0 && session.filter.location === null ? (
          <Typography variant="caption" color="textMuted">
            {formatLocationCounts(locationCounts, formatters, '\n')}
          </Typography>
        ) : null}
        <DifferenceAmounts product={product} amountUnits={session.amountUnits} />
        <UserMarks row={product} />
      </View>
      {cells.map(({ text, ...cellProps }) => (
        <NumberCell
          key={cellProps.column}
          size={text.length > MAX_FULL_SIZE_LENGTH ? LONG_NUMBER_FONT_SIZE : undefined}
          {...cellProps}
        >
          {text}
        </NumberCell>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stackedRow: { flexWrap: 'wrap' },
  product: { flex: 1 },
  stackedProduct: { width: '100%' },
  number: { fontVariant: ['tabular-nums'] },
});
