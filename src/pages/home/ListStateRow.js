import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTextContext } from '../../domain/tagEncoding';
import { joinParts } from '../../domain/text';
import { VERDICT } from '../../domain/verdict';
import { useFormatters, useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { RESULTS_OFFLINE_CODE } from '../../sync';
import { RADIUS, useTheme } from '../../theme';
import { CATEGORY_ICONS, Icon, Touchable, Typography } from '../../widgets';
import { getVerdictTone } from '../../widgets/results';

/** A pill with a `caption` beside it, and `details` under both. Without a `tone` it is neutral. */
const StateLayout = ({ label, icon, tone, caption, details = [], onPress }) => {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const backgroundColor = colors[`${tone}Tint`] ?? colors.surfaceAlt;

  return (
    <Container testID="list-state" onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.pill, { backgroundColor }]}>
          <Icon name={icon} size={16} color={tone} />
          <Typography variant="captionStrong" color={tone} style={styles.label}>
            {label}
          </Typography>
        </View>
        {caption ? (
          <Typography variant="caption" color="textMuted" style={styles.label}>
            {caption}
          </Typography>
        ) : null}
      </View>
      {details.filter(Boolean).map(detail => (
        <Typography key={detail} variant="caption">
          {detail}
        </Typography>
      ))}
    </Container>
  );
};

const CurrentState = ({ list, state, hasHiddenLoss }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDateTime, formatDay, formatVerdict } = useFormatters();
  const { amountUnits, importOptions } = list;
  const { tagEncoding } = importOptions;
  const { period, sessionId, summary, uncheckedCount } = state;
  const verdict = formatVerdict({ ...state, amountUnits, tagEncoding });
  const verdictTone = getVerdictTone(verdict.kind, summary);
  // Green says that the whole list is accounted for.
  const isQualified = verdictTone === 'matched' && (uncheckedCount > 0 || hasHiddenLoss);
  const tone = isQualified ? 'text' : verdictTone;

  const end = formatDateTime(period.lastReadAt, { isInline: true });
  const caption = isSameDay(period.firstReadAt, period.lastReadAt)
    ? t('state.checked', { time: end })
    : t('state.checkedBetween', { start: formatDay(period.firstReadAt, { isInline: true }), end });
  const findings = [
    verdict.labeledAmounts,
    verdict.absentAmounts,
    ...verdict.findings.map(({ text }) => text),
  ];
  const context = getTextContext(importOptions);

  const openChecks = () =>
    sessionId
      ? navigation.navigate(ROUTE.RESULTS, { sessionId })
      : navigation.navigate(ROUTE.SESSIONS, { listId: list.id });

  return (
    <StateLayout
      label={isQualified ? t('verdict:shortHeadline.noneMissing') : verdict.shortHeadline}
      icon={
        CATEGORY_ICONS[tone] ?? (verdict.kind === VERDICT.EXPLAINED ? 'note-text' : 'information')
      }
      tone={tone}
      caption={caption}
      details={[
        joinParts(findings),
        uncheckedCount > 0 && t('state.unchecked', { count: uncheckedCount, context }),
      ]}
      onPress={openChecks}
    />
  );
};

/** @param {{ status?: import('../../results/listState/ListStateTracker').ListStatus }} props */
export const ListStateRow = ({ list, status, hasHiddenLoss }) => {
  const { t } = useTranslation('home');
  const { formatError } = useFormatters();
  const { listStateTracker } = useServices();
  const { state, hasChecks, error } = status ?? {};

  if (state?.period)
    return <CurrentState list={list} state={state} hasHiddenLoss={hasHiddenLoss} />;
  if (state || !hasChecks) {
    return <StateLayout icon="clock-outline" tone="textMuted" label={t('state.none')} />;
  }
  if (!error) return <StateLayout icon="sync" tone="textMuted" label={t('state.updating')} />;

  const isOffline = error.code === RESULTS_OFFLINE_CODE;
  return (
    <StateLayout
      icon={isOffline ? 'cloud-off-outline' : 'alert'}
      tone="warning"
      label={t('state.outdated')}
      caption={t('common:actions.retry')}
      details={[isOffline ? t('state.offline') : formatError(error)]}
      onPress={() => listStateTracker.retry()}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 4,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: RADIUS.PILL,
  },
  label: { flexShrink: 1 },
});
