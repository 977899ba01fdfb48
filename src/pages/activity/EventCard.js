import { isSameMinute } from 'date-fns/isSameMinute';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../domain/classification';
import { joinParts } from '../../domain/text';
import { useFormatters, useIsNarrowScreen, useListName } from '../../hooks';
import { Card, Typography } from '../../widgets';
import { EventIcon } from './EventIcon';
import { useEventText } from './useEventText';
import { useEventTimes } from './useEventTimes';

const useFacts = (event, findings) => {
  const { t } = useTranslation('activity');
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const { occurredAt, logTime } = useEventTimes()(event);
  const { session, note, operatorName, wasRead } = event;
  const isCheckEvent = session && !note && wasRead === null;
  const formatCount = category =>
    t('countText', { label: t(`common:category.${category}`), value: session.counts[category] });

  const facts = {
    note: note?.text,
    time: formatDateTime(occurredAt),
    arrival: !isSameMinute(occurredAt, logTime) && formatDateTime(logTime),
    operator: operatorName ?? t('facts.noName'),
    list: useListName(event),
    check: session && formatAuditLabel(session.filter),
    countedBy: session?.countedBy !== operatorName && session?.countedBy,
    counts: isCheckEvent && joinParts(CATEGORIES.map(formatCount)),
    findings,
  };
  return Object.entries(facts).filter(([, text]) => text);
};

/** What was done, when and by whom. */
export const EventCard = ({ event }) => {
  const { t } = useTranslation('activity');
  const { title, outcome, findings } = useEventText(event);
  const facts = useFacts(event, findings);
  const isStacked = useIsNarrowScreen();

  return (
    <Card hasRows>
      <View style={[styles.section, styles.summary]}>
        <EventIcon event={event} />
        <View style={styles.text}>
          <Typography role="heading" aria-level={2} variant="heading">
            {title}
          </Typography>
          {outcome ? <Typography>{outcome}</Typography> : null}
        </View>
      </View>
      <View style={styles.section}>
        {facts.map(([name, text]) => (
          <View key={name} style={!isStacked && styles.fact}>
            <Typography variant="caption" color="textMuted" style={!isStacked && styles.label}>
              {t(`facts.${name}`)}
            </Typography>
            <Typography variant="captionStrong" style={!isStacked && styles.text}>
              {text}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: 8, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { width: '30%' },
});
