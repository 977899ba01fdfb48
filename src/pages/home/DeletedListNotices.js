import { millisecondsInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACTIVITY_TYPE, getLogTime } from '../../domain/activity';
import { useCurrentTime } from '../../hooks';
import { selectRecentEvents } from '../../selectors/activitySelectors';
import { selectClockOffsetMs } from '../../selectors/recordSelectors';
import { Card } from '../../widgets';
import { ActivityNoticeRow } from './HiddenLossRow';
import { useHiddenLosses } from './useHiddenLosses';

// No later check can end the notice of a deleted list.
const NOTICE_DURATION_MS = millisecondsInWeek;

const DeletedListNotice = ({ event: { listId, listName, tagEncoding } }) => {
  const { t } = useTranslation('home');
  const hiddenLosses = useHiddenLosses({ id: listId, importOptions: { tagEncoding } });
  if (hiddenLosses.length === 0) return null;

  return (
    <Card hasRows>
      <ActivityNoticeRow texts={[t('hiddenLoss.listDeleted', { listName })]} />
    </Card>
  );
};

/** Stands in for the card of each list that was recently deleted with a loss. */
export const DeletedListNotices = () => {
  const serverTime = useCurrentTime() + useSelector(selectClockOffsetMs);
  const isRecentDeletion = event =>
    event.type === ACTIVITY_TYPE.LIST_DELETED &&
    serverTime - getLogTime(event) < NOTICE_DURATION_MS;

  return useSelector(selectRecentEvents)
    .filter(isRecentDeletion)
    .map(event => <DeletedListNotice key={event.id} event={event} />);
};
