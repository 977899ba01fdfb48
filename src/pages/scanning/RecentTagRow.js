import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { CategoryIcon, ItemSummary, Typography } from '../../widgets';

/** Takes the fields of a `SessionResult` as props, so that an unchanged tag skips its render. */
export const RecentTagRow = memo(result => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatRssi = useIsNarrowScreen() ? formatNumber : value => t('dbm', { value });
  const { category, foundManually, lastRssi } = result;

  return (
    <View accessible style={styles.row}>
      <View role="img" aria-label={t(`category.${category}`)}>
        <CategoryIcon category={category} size={24} />
      </View>
      <ItemSummary item={result} />
      <Typography variant="caption" color="textMuted">
        {foundManually ? t('scanning:recentTags.manual') : formatRssi(lastRssi)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
