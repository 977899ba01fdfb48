import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countsProducts } from '../../domain/tagEncoding';
import { useFormatters } from '../../hooks';
import { hasOtherUnitCounts } from '../../queries/rollUps';
import { Icon, ProgressBar, Span, Touchable, Typography } from '../../widgets';
import { AmountLine } from './AmountLine';

/** @param {{ measure: 'tags' | 'units', found: number, short: number }} props */
const MeasureLine = ({ measure, found, short }) => {
  const { t } = useTranslation('results');

  return (
    <View style={styles.line}>
      <Typography variant="caption" color="textMuted" style={styles.fill}>
        {t(`rollUp.${measure}`, { found, count: found + short })}
      </Typography>
      <Typography variant="captionStrong" color={short > 0 ? 'missing' : 'matched'}>
        {short > 0 ? t('rollUp.short', { value: short }) : t('rollUp.complete')}
      </Typography>
    </View>
  );
};

/** One stock code, group or location: expected, found and short. Pressing it shows its tags. */
export const RollUpRow = memo(({ row, session, onOpenScope }) => {
  const { formatFilterValue } = useFormatters();
  const { key, value, foundTagCount, missingTagCount, foundUnitCount, missingUnitCount } =
    row.rollUp;
  const { amountUnits } = session;
  const measure = countsProducts(session) ? 'units' : 'tags';
  const title = formatFilterValue(value);

  return (
    <Touchable
      testID="roll-up-row"
      onPress={() => onOpenScope({ field: row.field, key, value }, -missingTagCount)}
      style={styles.row}
    >
      <View style={styles.content}>
        <Typography numberOfLines={2}>
          <Span>{title}</Span> {row.name}
        </Typography>
        <View aria-hidden>
          <ProgressBar
            fraction={foundTagCount / (foundTagCount + missingTagCount)}
            label={title}
            color="matched"
          />
        </View>
        <MeasureLine measure={measure} found={foundTagCount} short={missingTagCount} />
        {hasOtherUnitCounts(row.rollUp) ? (
          <MeasureLine measure="units" found={foundUnitCount} short={missingUnitCount} />
        ) : null}
        <AmountLine
          part="found"
          total={row.rollUp.found}
          amountUnits={amountUnits}
          color="textMuted"
        />
        <AmountLine
          part="missing"
          total={row.rollUp.missing}
          amountUnits={amountUnits}
          color="missing"
        />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 14,
    paddingEnd: 8,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
