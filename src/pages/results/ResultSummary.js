import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExpectedCount, getFoundPercent } from '../../domain/classification';
import { shiftReadPeriod } from '../../domain/readPeriod';
import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { AuditLabel, Banner, Card, ProgressRing, Touchable, Typography } from '../../widgets';
import { SyncRefusalBanner } from '../../widgets/sync';
import { SourceSessions } from './SourceSessions';
import { SummaryLink } from './SummaryLink';
import { useResultAccess } from './useResultAccess';

const RING_SIZE = 72;
const NARROW_RING_SIZE = 54;

const RecountButton = ({ session }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();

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

const UnexplainedCount = ({ totals: { counts, summary } }) => {
  const { t } = useTranslation('results');
  const unexplainedCount = summary.unexplained.count;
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

const formatDifferences = ({ counts, summary }, t) => {
  const parts = [
    counts.missing > 0 && t('rollUp.short', { value: counts.missing }),
    summary.surplusCount > 0 && t('products.over', { value: summary.surplusCount }),
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(t('products.separator')) : t('products.noDifference');
};

/** The headline of a session and the notices that qualify it. `totals` needs its loaded rows. */
export const ResultSummary = ({ session, totals }) => {
  const { t } = useTranslation('results');
  const { formatDateTime, formatReadPeriod } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const navigation = useNavigation();
  const { isEditable, canContinue, canRecount, laterSession } = useResultAccess(session);
  const { counts, skippedRowCount } = session;
  const products = totals?.products;
  const percent = getFoundPercent(counts);
  const ringSize = isNarrowScreen ? NARROW_RING_SIZE : RING_SIZE;

  // The rows also hold the finds that were marked after Finish.
  const readPeriod = totals
    ? shiftReadPeriod(totals.readPeriod, session.clockShiftMs)
    : session.readPeriod;
  const details = [
    readPeriod ? null : formatDateTime(session.finishedAt),
    formatReadPeriod(readPeriod),
    isEditable ? null : t('summary.readOnly'),
  ].filter(Boolean);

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
              {products
                ? formatDifferences(totals, t)
                : t('summary.found', { found: counts.matched, expected: getExpectedCount(counts) })}
            </Typography>
            {products ? (
              <Typography variant="captionStrong">
                {t('products.agreeing', {
                  value: products.agreeingCount,
                  count: products.productCount,
                })}
              </Typography>
            ) : null}
            {totals ? <UnexplainedCount totals={totals} /> : null}
            <Typography variant="caption" color="textMuted">
              {details.join(' · ')}
            </Typography>
            {totals && canRecount ? <RecountButton session={session} /> : null}
          </View>
        </View>
        {canContinue ? (
          <SummaryLink
            icon="pencil-outline"
            color="accent"
            label={t('summary.continue')}
            onPress={() => navigation.setParams({ isReadOnly: false })}
          />
        ) : null}
        {laterSession ? (
          <SummaryLink
            icon="history"
            color="warning"
            label={t('summary.superseded', {
              time: formatDateTime(laterSession.finishedAt, { isInline: true }),
            })}
            onPress={() =>
              navigation.push(ROUTE.RESULTS, { sessionId: laterSession.id, isReadOnly: true })
            }
          />
        ) : null}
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
