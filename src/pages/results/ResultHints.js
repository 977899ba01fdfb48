import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { createFilterPredicate } from '../../domain/filter';
import { useCurrentTime, useFormatters } from '../../hooks';
import { RowHint } from '../../widgets';
import { ShortfallHint, UserMarks } from '../../widgets/results';

const PreviousOutcomeHint = ({ outcome: { kind, time } }) => {
  const { t } = useTranslation('results');
  const { formatDateTime } = useFormatters();

  return (
    <RowHint icon="history" variant="caption" color={kind === 'missing' ? 'missing' : 'textMuted'}>
      {t(`hints.previous.${kind}`, { time: formatDateTime(time, { isInline: true }) })}
    </RowHint>
  );
};

/** "Read at 9:20, missed at 18:05", with the days unless both are today. */
const EarlierReadHint = ({ earlierRead: { readAt, missedAt, foundManually }, shiftMs = 0 }) => {
  const { t } = useTranslation('results');
  const { formatDateTime, formatTime } = useFormatters();
  const isToday = isSameDay(readAt + shiftMs, useCurrentTime());
  const formatRowTime = time =>
    isToday
      ? t('hints.earlier.timeOfDay', { time: formatTime(time + shiftMs) })
      : formatDateTime(time + shiftMs, { isInline: true });
  const read = t(`hints.earlier.${foundManually ? 'manual' : 'read'}`, {
    time: formatRowTime(readAt),
  });

  return (
    <RowHint icon="history" variant="caption" color="textMuted">
      {missedAt ? t('hints.earlier.missed', { read, time: formatRowTime(missedAt) }) : read}
    </RowHint>
  );
};

/**
 * Names the location of an extra item, or its group if only that is outside the filter. A tag inside
 * the filter is a surplus.
 */
const ExtraHint = ({ result, filter }) => {
  const { t } = useTranslation('results');
  if (createFilterPredicate(filter)(result)) {
    return (
      <RowHint icon="plus-circle-outline" color="extra">
        {t('hints.surplus')}
      </RowHint>
    );
  }

  const isInLocation = createFilterPredicate({ ...filter, group: null })(result);
  const field = isInLocation ? 'group' : 'location';

  return (
    <RowHint icon={isInLocation ? 'shape-outline' : 'map-marker-outline'} color="extra">
      {t(`hints.${result[field] ? 'belongs' : 'unassigned'}.${field}`, { value: result[field] })}
    </RowHint>
  );
};

/** Where a misplaced item was found, or where the tag of a product was read. */
const LocationHint = ({ result: { foundLocation, gtin, isMisplaced } }) => {
  const { t } = useTranslation('results');
  const { formatFilterValue } = useFormatters();
  if (foundLocation === null || !(isMisplaced || gtin)) return null;

  const found = formatFilterValue(foundLocation);
  return isMisplaced ? (
    <RowHint icon="map-marker-alert" color="warning">
      {t('hints.foundIn', { found })}
    </RowHint>
  ) : (
    <RowHint icon="map-marker-outline" variant="caption" color="textMuted">
      {t('hints.readIn', { found })}
    </RowHint>
  );
};

/** The lines under a row's EPC. Each appears only where it applies. */
export const ResultHints = ({ result, session, previousOutcome, isUncounted, otherListName }) => {
  const { t } = useTranslation('results');

  const renderHistory = () => {
    if (isUncounted) {
      return (
        <RowHint icon="map-marker-off" variant="caption" color="textMuted">
          {t('locations:items.uncounted')}
        </RowHint>
      );
    }
    if (result.earlierRead) {
      return <EarlierReadHint earlierRead={result.earlierRead} shiftMs={session.clockShiftMs} />;
    }
    return previousOutcome ? <PreviousOutcomeHint outcome={previousOutcome} /> : null;
  };

  return (
    <>
      <ShortfallHint row={result} />
      <UserMarks row={result} />
      {result.category === CATEGORY.MISSING ? renderHistory() : null}
      <LocationHint result={result} />
      {result.category === CATEGORY.EXTRA && !result.isMisplaced ? (
        <ExtraHint result={result} filter={session.filter} />
      ) : null}
      {otherListName ? (
        <RowHint icon="file-table-outline" color="unknown">
          {t('hints.otherList', { name: otherListName })}
        </RowHint>
      ) : null}
    </>
  );
};
