import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { listTrendSessions } from '../../domain/sessionHistory';
import { getFoundPercent } from '../../domain/classification';
import { useFormatters } from '../../hooks';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';
import { PercentLine } from './PercentLine';

const MIN_CHECK_COUNT = 2;

/** The share found in a list's recent whole-file checks. It renders nothing before the second. */
export const FoundShareChart = ({ listId }) => {
  const { t } = useTranslation('results');
  const { formatDateTime } = useFormatters();
  const sessions = useSelector(selectFinishedSessions);
  const checks = useMemo(() => listTrendSessions(sessions, listId), [sessions, listId]);
  if (checks.length < MIN_CHECK_COUNT) return null;

  const percents = checks.map(check => getFoundPercent(check.counts));
  const times = checks.map(check => formatDateTime(check.finishedAt));
  const description = percents
    .map((value, index) => `${times[index]}: ${t('common:percent', { value })}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Typography role="heading" aria-level={2} variant="captionStrong">
        {t('chartTitle')}
      </Typography>
      <View accessible role="img" aria-label={description}>
        <PercentLine percents={percents} />
        <View style={styles.axis}>
          <Typography variant="caption" size={12} color="textMuted">
            {times[0]}
          </Typography>
          <Typography variant="caption" size={12} color="textMuted">
            {times.at(-1)}
          </Typography>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: 4 },
});
