import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isProductRow } from '../../domain/products';
import { Span } from '../display/Span';
import { Typography } from '../display/Typography';
import { BarcodeText } from './BarcodeText';
import { EpcText } from './EpcText';

/**
 * The stock code and name, an optional `detail` line, the EPC or barcode, and then `children`. It
 * fills the free width of a row. An `item` without a stock code is an unknown tag.
 */
export const ItemSummary = ({ item, detail, children }) => {
  const { t } = useTranslation();
  const isProduct = isProductRow(item);

  return (
    <View style={styles.summary}>
      {item.stockCode ? (
        <Typography numberOfLines={2}>
          <Span>{item.stockCode}</Span> {item.name}
        </Typography>
      ) : (
        <Typography>{t('notInList')}</Typography>
      )}
      {detail ? (
        <Typography variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </Typography>
      ) : null}
      {item.gtin && (isProduct || !item.stockCode) ? <BarcodeText gtin={item.gtin} /> : null}
      {isProduct ? null : <EpcText epc={item.epc} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
