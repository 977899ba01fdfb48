import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../domain/text';
import { useFormatters, useIsNarrowScreen, useListName } from '../../hooks';
import { Typography } from '../display/Typography';
import { ListRow } from '../layout/ListRow';
import { getVerdictTone } from '../results/getVerdictTone';
import { SessionRing } from './SessionRing';

/**
 * A finished session: its share found, list, time, label, who counted and its verdict. The verdict's
 * headline ends the row, unless `trailing` or a narrow screen moves it under the subtitle.
 */
export const SessionRow = ({ session, isDayShown = true, trailing, children, ...rowProps }) => {
  const { t } = useTranslation('sessions');
  const { formatAuditLabel, formatDateTime, formatTime, formatVerdict } = useFormatters();
  const { countedBy, filter, finishedAt, sourceSessions, summary } = session;
  const listName = useListName(session);
  const isHeadlineInline = useIsNarrowScreen() || trailing !== undefined;
  const titleKey = sourceSessions.length === 1 ? 'recountTitle' : 'combinedTitle';
  const time = isDayShown ? formatDateTime(finishedAt) : formatTime(finishedAt);

  const { kind, shortHeadline, labeledAmounts, findings } = formatVerdict(session);
  const color = getVerdictTone(kind, summary);
  const details = joinParts([labeledAmounts, ...findings.map(({ text }) => text)]);
  const headline = (
    <Typography variant="captionStrong" color={color} style={!isHeadlineInline && styles.trailing}>
      {shortHeadline}
    </Typography>
  );

  return (
    <ListRow
      testID="session-row"
      leading={<SessionRing counts={session.counts} />}
      title={sourceSessions.length === 0 ? listName : t(titleKey, { listName })}
      subtitle={joinParts([time, formatAuditLabel(filter), countedBy])}
      trailing={isHeadlineInline ? (trailing ?? null) : headline}
      {...rowProps}
    >
      <View style={styles.verdict}>
        {isHeadlineInline ? headline : null}
        {details ? (
          <Typography variant="caption" style={styles.details}>
            {details}
          </Typography>
        ) : null}
      </View>
      {children}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  details: { flexShrink: 1 },
  trailing: { maxWidth: '34%', textAlign: 'right' },
});
