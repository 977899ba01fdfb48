import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExpectedCount, getFoundPercent } from '../../domain/classification';
import { shiftReadPeriod } from '../../domain/readPeriod';
import { getTextContext } from '../../domain/tagEncoding';
import { joinParts } from '../../domain/text';
import { useFormatters, useIsNarrowScreen, useMaxLabelFontScale } from '../../hooks';
import { ProgressRing, Typography } from '../../widgets';
import { getVerdictTone } from '../../widgets/results';
import { useCountedBy } from './useCountedBy';
import { useResultAccess } from './useResultAccess';

const RING_SIZE = 64;
const NARROW_RING_SIZE = 48;
const NARROW_HEADLINE_SIZE = 16;

const FoundRing = ({ counts, size }) => {
  const { t } = useTranslation('results');
  const percent = getFoundPercent(counts);

  return (
    <View
      role="img"
      aria-label={t('summary.found', { found: counts.matched, expected: getExpectedCount(counts) })}
    >
      <ProgressRing percent={percent} size={size} strokeWidth={size / 10}>
        <Typography variant="button" size={size / 4.5} allowFontScaling={false}>
          {t('common:percent', { value: percent })}
        </Typography>
      </ProgressRing>
    </View>
  );
};

/** What is unexplained and what it is worth, then when the check ran and who counted. */
export const VerdictHeadline = ({ session, totals }) => {
  const { t } = useTranslation('results');
  const { formatDateTime, formatReadPeriod, formatVerdict } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const maxFontScale = useMaxLabelFontScale();
  const { isEditable } = useResultAccess(session);
  const countedBy = useCountedBy(session);
  const { kind, headline, amounts, absentAmounts } = formatVerdict(session);
  const products = totals?.products;

  // The rows also hold the finds that were marked after Finish.
  const readPeriod = totals
    ? shiftReadPeriod(totals.readPeriod, session.clockShiftMs)
    : session.readPeriod;
  const details = [
    readPeriod ? null : formatDateTime(session.finishedAt),
    formatReadPeriod(readPeriod, { isShort: true }),
    countedBy,
    isEditable ? null : t('summary.readOnly'),
  ];
  const captions = [
    absentAmounts,
    products &&
      t('products.agreeing', { value: products.agreeingCount, count: products.productCount }),
    joinParts(details),
  ];

  const captionLines = captions.filter(Boolean).map(caption => (
    <Typography key={caption} variant="caption" color="textMuted">
      {caption}
    </Typography>
  ));

  return (
    <View style={styles.lines}>
      <View style={styles.headline}>
        <FoundRing counts={session.counts} size={isNarrowScreen ? NARROW_RING_SIZE : RING_SIZE} />
        <View style={styles.text}>
          <Typography
            role="heading"
            aria-level={2}
            variant="heading"
            maxFontSizeMultiplier={maxFontScale}
            size={isNarrowScreen ? NARROW_HEADLINE_SIZE : undefined}
            color={getVerdictTone(kind) === 'missing' ? 'missing' : 'text'}
          >
            {headline}
          </Typography>
          {amounts ? (
            <Typography variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
              {t('summary.amounts', { amounts, context: getTextContext(session) })}
            </Typography>
          ) : null}
          {isNarrowScreen ? null : captionLines}
        </View>
      </View>
      {isNarrowScreen ? <View>{captionLines}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: 4 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
