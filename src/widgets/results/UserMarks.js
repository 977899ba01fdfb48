import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { getNotedCount } from '../../domain/tagNotes';
import { joinParts } from '../../domain/text';
import { useCurrentTime } from '../../hooks';
import { formatRowNote } from '../../localization';
import { RowHint } from '../stock/RowHint';
import { NOTE_ICONS } from './noteIcons';

const NoteHint = ({ row }) => {
  const { note } = row;
  const { t } = useTranslation('results');
  const ageInDays = differenceInCalendarDays(useCurrentTime(), note.notedAt);
  const age = ageInDays > 0 ? t('notes.daysAgo', { count: ageInDays }) : t('notes.today');

  return (
    <RowHint icon={NOTE_ICONS[note.reason]} color="warning">
      {joinParts([formatRowNote(row, t), age, note.notedBy])}
    </RowHint>
  );
};

/** What a user said about a row, and who: that it was found, or else its note. */
export const UserMarks = ({ row }) => {
  const { t } = useTranslation('results');
  if (!row.foundManually) return getNotedCount(row) > 0 ? <NoteHint row={row} /> : null;

  return (
    <RowHint icon="hand-back-right-outline" color="matched">
      {joinParts([t('hints.manualFind'), row.foundBy])}
    </RowHint>
  );
};
