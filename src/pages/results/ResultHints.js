import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { createFilterPredicate } from '../../domain/filter';
import { useFormatters } from '../../hooks';
import { RowHint } from '../../widgets';
import { UserMarks } from '../../widgets/results';

const PreviousOutcomeHint = ({ outcome: { wasMissing, finishedAt } }) => {
  const { t } = useTranslation('results');
  const { formatDateTime } = useFormatters();

  return (
    <RowHint icon="history" variant="caption" color={wasMissing ? 'missing' : 'textMuted'}>
      {t(wasMissing ? 'hints.missingBefore' : 'hints.foundBefore', {
        time: formatDateTime(finishedAt, { isInline: true }),
      })}
    </RowHint>
  );
};

/** Names the location of an extra item, or its group if only that is outside the filter. */
const ExtraHint = ({ result, filter }) => {
  const { t } = useTranslation('results');
  const isInLocation = createFilterPredicate({ ...filter, group: null })(result);
  const field = isInLocation ? 'group' : 'location';

  return (
    <RowHint icon={isInLocation ? 'shape-outline' : 'map-marker-outline'} color="extra">
      {t(`hints.${result[field] ? 'belongs' : 'unassigned'}.${field}`, { value: result[field] })}
    </RowHint>
  );
};

/** The lines under a row's EPC. Each appears only where it applies. */
export const ResultHints = ({ result, filter, previousOutcome, otherListName }) => {
  const { t } = useTranslation('results');

  return (
    <>
      <UserMarks row={result} />
      {previousOutcome && result.category === CATEGORY.MISSING ? (
        <PreviousOutcomeHint outcome={previousOutcome} />
      ) : null}
      {result.category === CATEGORY.EXTRA ? <ExtraHint result={result} filter={filter} /> : null}
      {otherListName ? (
        <RowHint icon="file-table-outline" color="unknown">
          {t('hints.otherList', { name: otherListName })}
        </RowHint>
      ) : null}
    </>
  );
};
