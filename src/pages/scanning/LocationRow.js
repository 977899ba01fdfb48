import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExpectedCount } from '../../domain/classification';
import { ProgressBar, Typography } from '../../widgets';

/** Takes the counts of a `LocationProgress` as props, so that an unchanged row skips its render. */
export const LocationRow = memo(({ location, ...counts }) => {
  const { t } = useTranslation('scanning');
  const name = location || t('locations.none');
  const isComplete = counts.missing === 0;

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Typography variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Typography>
        <Typography variant="captionStrong" color={isComplete ? 'matched' : 'missing'}>
          {isComplete
            ? t('common:session.allFound')
            : t('common:session.missingCount', { value: counts.missing })}
        </Typography>
      </View>
      <ProgressBar
        fraction={counts.matched / getExpectedCount(counts)}
        label={name}
        color="matched"
      />
      <Typography variant="caption" color="textMuted">
        {t('foundOfExpected', { found: counts.matched, expected: getExpectedCount(counts) })}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
