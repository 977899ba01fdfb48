import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks';
import { RowHint } from '../stock/RowHint';
import { NOTE_ICONS } from './noteIcons';

const NoteHint = ({ note }) => {
  const { t } = useTranslation('results');
  const ageInDays = differenceInCalendarDays(useCurrentTime(), note.notedAt);
  const age = ageInDays > 0 ? t('notes.daysAgo', { count: ageInDays }) : t('notes.today');

  return (
    <RowHint icon={NOTE_ICONS[note.reason]} color="warning">
      {note.text ?? t(`notes.reasons.${note.reason}`)} · {age}
    </RowHint>
  );
};

/** What a user said about a row: that it was found, or else its note. */
export const UserMarks = ({ row: { foundManually, note } }) => {
  const { t } = useTranslation('results');
  if (!foundManually) return note ? <NoteHint note={note} /> : null;

  return (
    <RowHint icon="hand-back-right-outline" color="matched">
      {t('hints.manualFind')}
    </RowHint>
  );
};
