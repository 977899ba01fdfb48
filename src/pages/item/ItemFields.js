import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { sumQuantities } from '../../domain/products';
import { useFormatters } from '../../hooks';
import { BarcodeText, Card, EpcText, Typography } from '../../widgets';

// The page's title is the stock code, and may cut a longer one.
const MAX_TITLE_LENGTH = 14;

const listPairs = elements =>
  elements.flatMap((_, index) => (index % 2 === 0 ? [elements.slice(index, index + 2)] : []));

const joinValues = (rows, name) =>
  [...new Set(rows.map(row => row[name]))].filter(Boolean).join('\n');

/** Every field of an item that has a value, in full. A product takes them from its `productRows`. */
export const ItemFields = ({ item, productRows, amountUnits }) => {
  const { t } = useTranslation('item');
  const { formatAmount, formatNumber } = useFormatters();
  const rows = productRows.length > 0 ? productRows : [item];

  const getQuantityText = () => {
    if (!item.gtin) return item.qty === 1 ? null : formatNumber(item.qty);
    // The quantity in a result is not the list's.
    if (productRows.length === 0) return null;
    return formatNumber(sumQuantities(productRows));
  };
  const getLocationText = () =>
    productRows.length > 1
      ? productRows
          .filter(({ location }) => location)
          .map(({ location, qty }) => t('unitsAt', { location, value: qty }))
          .join('\n')
      : rows[0].location;

  const fields = [
    ['group', joinValues(rows, 'group')],
    ['location', getLocationText()],
    ...AMOUNT_FIELD_NAMES.map(name => [
      name,
      item[name] && formatAmount(item[name], amountUnits[name]),
    ]),
    ['qty', getQuantityText()],
    ['sourceTag', item.sourceTag],
    ['stockCode', item.name && item.stockCode.length > MAX_TITLE_LENGTH && item.stockCode],
  ].filter(([, text]) => text);

  return (
    <Card hasRows>
      <View style={styles.title}>
        <Typography selectable variant="heading">
          {item.name ?? item.stockCode}
        </Typography>
        {item.gtin ? <BarcodeText gtin={item.gtin} /> : <EpcText epc={item.epc} />}
      </View>
      {listPairs(fields).map(rowFields => (
        <View key={rowFields[0][0]} style={styles.row}>
          {rowFields.map(([name, text]) => (
            <View key={name} accessible testID={`item-${name}`} style={styles.field}>
              <Typography variant="caption" color="textMuted">
                {name === 'sourceTag' ? t('sourceTag') : t(`import:fields.${name}`)}
              </Typography>
              <Typography selectable variant="bodyStrong">
                {text}
              </Typography>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { gap: 2, padding: 14 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  field: { flex: 1 },
});
