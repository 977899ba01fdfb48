import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findCurrentStep, findNextStep } from '../../../domain/locationProgress';
import { Card, IconTile, ListRow } from '../../../widgets';
import { ScanTable } from '../ScanTable';
import { useFindItem } from '../useFindItem';
import { useLocationRows } from '../useLiveRows';
import { LocationItemRow } from './LocationItemRow';

const NothingLeftCard = ({ snapshot }) => {
  const { t } = useTranslation('locations');
  const hasItems = findCurrentStep(snapshot).expectedCount > 0;

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile name="check-circle" tone="matched" />}
        title={t(hasItems ? 'items.complete' : 'items.nothingExpected')}
        subtitle={t(findNextStep(snapshot) ? 'items.pressNext' : 'items.pressFinish')}
      />
    </Card>
  );
};

/** What needs a look in the current location or, on request, the last tags. */
export const LocationTable = ({ header, snapshot }) => {
  const { t } = useTranslation('locations');
  const [showsTags, setShowsTags] = useState(false);
  const rows = useLocationRows(snapshot);
  const findItem = useFindItem(snapshot.session.id);
  const renderRow = useCallback(row => <LocationItemRow row={row} onFind={findItem} />, [findItem]);
  const view = {
    title: t('items.title'),
    rows: rows ?? [],
    renderRow,
    emptyState: rows && <NothingLeftCard snapshot={snapshot} />,
  };

  return (
    <ScanTable
      header={header}
      recentResults={snapshot.recentResults}
      view={showsTags ? null : view}
      viewLabel={t('items.show')}
      onToggleView={() => setShowsTags(!showsTags)}
    />
  );
};
