import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isProductRow } from '../../domain/products';
import { useIsNarrowScreen } from '../../hooks';
import { Span } from '../display/Span';
import { Typography } from '../display/Typography';
import { BarcodeText } from './BarcodeText';
import { EpcText } from './EpcText';
import { ItemAmounts } from './ItemAmounts';

const ItemCodes = ({ item }) => {
  const isProduct = isProductRow(item);
  return (
    <>
      {item.gtin && (isProduct || !item.stockCode) ? <BarcodeText gtin={item.gtin} /> : null}
      {isProduct ? null : <EpcText epc={item.epc} />}
    </>
  );
};

/**
 * The stock code and name, an optional `detail` line, the EPC or barcode, and then `children`. It
 * fills the free width of a row. An `item` without a stock code is an unknown tag.
 *
 * @param {object} props
 * @param {object} [props.amountUnits] Adds the item's value and weight, in these units.
 * @param {number} [props.actionWidth] Leaves room for buttons beside the last lines.
 */
export const ItemSummary = ({ item, detail, amountUnits, actionWidth = 0, children }) => {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  // An EPC does not fit beside a button on a narrow screen.
  const hasFullWidthCodes = isNarrowScreen;
  const lineCount = isNarrowScreen ? 3 : 2;
  const codes = <ItemCodes item={item} />;

  return (
    <View style={styles.fill}>
      <View style={styles.titles}>
        <View style={styles.fill}>
          {item.stockCode ? (
            <Typography numberOfLines={lineCount}>
              <Span>{item.stockCode}</Span> {item.name}
            </Typography>
          ) : (
            <Typography>
              {item.sourceTag ? <Span>{item.sourceTag} · </Span> : null}
              {t('notInList')}
            </Typography>
          )}
          {detail ? (
            <Typography variant="caption" color="textMuted" numberOfLines={lineCount}>
              {detail}
            </Typography>
          ) : null}
        </View>
        {amountUnits ? <ItemAmounts item={item} amountUnits={amountUnits} /> : null}
      </View>
      {hasFullWidthCodes ? codes : null}
      <View style={actionWidth > 0 && [styles.besideActions, { paddingEnd: actionWidth + 4 }]}>
        {hasFullWidthCodes ? null : codes}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titles: { flexDirection: 'row', gap: 10 },
  besideActions: { minHeight: 40 },
});
