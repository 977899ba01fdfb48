import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { canCarryOver } from '../../domain/carryOver';
import { getExpectedCount, getFoundPercent } from '../../domain/classification';
import { useCurrentTime, useFormatters, useIsNarrowScreen } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectStockList } from '../../selectors/recordSelectors';
import { AuditLabel, Banner, Card, ProgressRing, Touchable, Typography } from '../../widgets';
import { SyncRefusalBanner } from '../../widgets/sync';
import { SourceSessions } from './SourceSessions';
import { useCanEditResults } from './useCanEditResults';

const RING_SIZE = 72;
const NARROW_RING_SIZE = 54;

const RecountButton = ({ session }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const now = useCurrentTime();
  const list = useSelector(state => selectStockList(state, session.listId));
  if (!list || session.counts.missing === 0 || !canCarryOver(session, now)) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTE.SCAN_SESSION, { sourceSessionIds: [session.id] })}
      style={styles.recount}
    >
      <Typography variant="button" size={14} color="accent">
        {t('summary.recount', { value: session.counts.missing })}
      </Typography>
    </Touchable>
  );
};

const UnexplainedCount = ({ totals: { counts, unexplainedCount } }) => {
  const { t } = useTranslation('results');
  if (unexplainedCount === counts.missing) return null;

  return (
    <Typography variant="captionStrong" color={unexplainedCount > 0 ? 'missing' : 'matched'}>
      {t(unexplainedCount > 0 ? 'summary.unexplained' : 'summary.allExplained', {
        missing: counts.missing,
        unexplained: unexplainedCount,
      })}
    </Typography>
  );
};

/** The headline of a session and the notices that qualify it. `totals` needs its loaded rows. */
export const ResultSummary = ({ session, totals }) => {
  const { t } = useTranslation('results');
  const { formatDateTime, formatDuration } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isEditable = useCanEditResults(session);
  const { counts, skippedRowCount } = session;
  const percent = getFoundPercent(counts);
  const ringSize = isNarrowScreen ? NARROW_RING_SIZE : RING_SIZE;

  const details = [
    formatDateTime(session.finishedAt),
    t('summary.duration', { duration: formatDuration(session.finishedAt - session.startedAt) }),
    ...(isEditable ? [] : [t('summary.readOnly')]),
  ];

  return (
    <>
      <AuditLabel filter={session.filter} />
      <Card hasRows>
        <View style={[styles.headline, isNarrowScreen && styles.narrowHeadline]}>
          <ProgressRing percent={percent} size={ringSize} strokeWidth={ringSize / 10}>
            <Typography variant="button" size={ringSize / 4.5} allowFontScaling={false}>
              {t('common:percent', { value: percent })}
            </Typography>
          </ProgressRing>
          <View style={styles.text}>
            <Typography role="heading" aria-level={2} variant="heading">
              {t('summary.found', { found: counts.matched, expected: getExpectedCount(counts) })}
            </Typography>
            {totals ? <UnexplainedCount totals={totals} /> : null}
            <Typography variant="caption" color="textMuted">
              {details.join(' · ')}
            </Typography>
            {totals ? <RecountButton session={session} /> : null}
          </View>
        </View>
        {session.sourceSessions.length > 0 ? (
          <SourceSessions sources={session.sourceSessions} />
        ) : null}
      </Card>
      {skippedRowCount > 0 ? (
        <Banner message={t('skippedRows', { count: skippedRowCount })} />
      ) : null}
      <SyncRefusalBanner recordId={session.id} />
    </>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 14 },
  narrowHeadline: { gap: 12 },
  text: { flex: 1 },
  // The touch target extends over the line above and the card's padding.
  recount: { alignSelf: 'flex-start', marginTop: -12, marginBottom: -14, paddingVertical: 14 },
});
