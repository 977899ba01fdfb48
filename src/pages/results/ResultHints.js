import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY } from '../../domain/classification';
import { createFilterPredicate } from '../../domain/filter';
import { canHoldNote } from '../../domain/tagNotes';
import { useCurrentTime, useFormatters } from '../../hooks';
import { Icon, Typography } from '../../widgets';
import { NOTE_ICONS } from './noteIcons';

const Hint = ({ icon, color, variant = 'captionStrong', children }) => (
  <View style={styles.hint}>
    <Icon name={icon} size={15} color={color} />
    <Typography variant={variant} color={color} style={styles.text}>
      {children}
    </Typography>
  </View>
);

const NoteHint = ({ note }) => {
  const { t } = useTranslation('results');
  const ageInDays = differenceInCalendarDays(useCurrentTime(), note.notedAt);
  const age = ageInDays > 0 ? t('notes.daysAgo', { count: ageInDays }) : t('notes.today');

  return (
    <Hint icon={NOTE_ICONS[note.reason]} color="warning">
      {note.text ?? t(`notes.reasons.${note.reason}`)} · {age}
    </Hint>
  );
};

const PreviousOutcomeHint = ({ outcome: { wasMissing, finishedAt } }) => {
  const { t } = useTranslation('results');
  const { formatDateTime } = useFormatters();

  return (
    <Hint icon="history" variant="caption" color={wasMissing ? 'missing' : 'textMuted'}>
      {t(wasMissing ? 'hints.missingBefore' : 'hints.foundBefore', {
        time: formatDateTime(finishedAt, { isInline: true }),
      })}
    </Hint>
  );
};

/** Names the location of an extra item, or its group if only that is outside the filter. */
const ExtraHint = ({ result, filter }) => {
  const { t } = useTranslation('results');
  const isInLocation = createFilterPredicate({ ...filter, group: null })(result);
  const field = isInLocation ? 'group' : 'location';

  return (
    <Hint icon={isInLocation ? 'shape-outline' : 'map-marker-outline'} color="extra">
      {t(`hints.${result[field] ? 'belongs' : 'unassigned'}.${field}`, { value: result[field] })}
    </Hint>
  );
};

/** The lines under a row's EPC. Each appears only where it applies. */
export const ResultHints = ({ result, filter, previousOutcome, otherListName }) => {
  const { t } = useTranslation('results');

  return (
    <>
      {result.note && canHoldNote(result.category) ? <NoteHint note={result.note} /> : null}
      {previousOutcome && result.category === CATEGORY.MISSING ? (
        <PreviousOutcomeHint outcome={previousOutcome} />
      ) : null}
      {result.foundManually ? (
        <Hint icon="hand-back-right-outline" color="matched">
          {t('hints.manualFind')}
        </Hint>
      ) : null}
      {result.category === CATEGORY.EXTRA ? <ExtraHint result={result} filter={filter} /> : null}
      {otherListName ? (
        <Hint icon="file-table-outline" color="unknown">
          {t('hints.otherList', { name: otherListName })}
        </Hint>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
  text: { flexShrink: 1 },
});
