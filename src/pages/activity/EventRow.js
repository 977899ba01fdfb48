import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { isWholeFile } from '../../domain/filter';
import { joinParts } from '../../domain/text';
import { useFormatters, useIsNarrowScreen, useListName } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { ListRow, RowHint, Typography } from '../../widgets';
import { EventIcon } from './EventIcon';
import { useEventText } from './useEventText';
import { useEventTimes } from './useEventTimes';

export const EventRow = ({ event }) => {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { formatAuditLabel, formatDateTime, formatTime } = useFormatters();
  const { title, outcome, findings } = useEventText(event);
  const { occurredAt, logTime } = useEventTimes()(event);
  const listName = useListName(event);
  const filter = event.session?.filter;
  const label = filter && !isWholeFile(filter) && formatAuditLabel(filter);
  // An event is listed under the day of its arrival.
  const isLate = !isSameDay(occurredAt, logTime);
  const time = formatTime(isLate ? logTime : occurredAt);
  const isTimeInline = useIsNarrowScreen();
  const timeLabel = (
    <Typography variant="caption" color="textMuted">
      {time}
    </Typography>
  );

  return (
    <ListRow
      testID="activity-row"
      leading={<EventIcon event={event} />}
      title={title}
      subtitle={joinParts([isTimeInline && time, listName, event.operatorName, label])}
      subtitleLineCount={4}
      trailing={isTimeInline ? null : timeLabel}
      onPress={() => navigation.navigate(ROUTE.ACTIVITY_EVENT, { event })}
    >
      {outcome ? <Typography variant="caption">{joinParts([outcome, findings])}</Typography> : null}
      {isLate ? (
        <RowHint icon="history" color="warning">
          {t('doneAt', { time: formatDateTime(occurredAt, { isInline: true }) })}
        </RowHint>
      ) : null}
      {event.loggedAt === null ? (
        <RowHint icon="cloud-off-outline" color="textMuted" variant="caption">
          {t('notSynced')}
        </RowHint>
      ) : null}
    </ListRow>
  );
};
