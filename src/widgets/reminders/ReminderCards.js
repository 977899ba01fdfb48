import { useSelector } from 'react-redux';

import { getVisibleOccurrence } from '../../domain/reminderSchedule';
import { useCurrentTime } from '../../hooks';
import { selectActiveReminders } from '../../selectors/reminderSelectors';
import { ReminderCard } from './ReminderCard';

// Keeps the stock lists in view. Every due reminder is shown regardless.
const MAX_CARD_COUNT = 3;

/** Home's cards for the reminders that are due or upcoming, earliest first. */
export const ReminderCards = () => {
  const now = useCurrentTime();

  return useSelector(selectActiveReminders)
    .map(({ reminder, list, handledUntil }) => ({
      reminder,
      list,
      occurrence: getVisibleOccurrence(reminder, { now, handledUntil }),
    }))
    .filter(({ occurrence }) => occurrence)
    .sort((first, second) => first.occurrence.time - second.occurrence.time)
    .filter(({ occurrence }, index) => occurrence.isDue || index < MAX_CARD_COUNT)
    .map(card => <ReminderCard key={card.reminder.id} {...card} now={now} />);
};
