import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../domain/classification';
import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { CATEGORY_ICONS, Icon, SessionRow, Typography } from '../../widgets';

/** The four counts on one line. A category without tags is muted. */
const SessionCounts = ({ counts }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.counts}>
      {CATEGORIES.map(category => {
        const color = counts[category] > 0 ? category : 'textMuted';
        const countText = formatNumber(counts[category]);
        return (
          <View
            key={category}
            role="img"
            aria-label={`${t(`category.${category}`)}: ${countText}`}
            style={styles.count}
          >
            <Icon name={CATEGORY_ICONS[category]} size={15} color={color} />
            <Typography variant="captionStrong" color={color}>
              {countText}
            </Typography>
          </View>
        );
      })}
    </View>
  );
};

/** A `SessionRow` with all four counts. On a narrow screen they take the width of its ring. */
export const SessionCountsRow = ({ session, ...rowProps }) => {
  const narrowProps = useIsNarrowScreen() ? { leading: null } : null;
  return (
    <SessionRow session={session} {...narrowProps} {...rowProps}>
      <SessionCounts counts={session.counts} />
    </SessionRow>
  );
};

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginTop: 4 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
