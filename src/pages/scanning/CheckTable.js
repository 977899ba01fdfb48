import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSeveralLocations, listExpectedLocations } from '../../domain/locationProgress';
import { hasJoinedLocations } from '../../domain/products';
import { countsProducts } from '../../domain/tagEncoding';
import { LocationRow } from './LocationRow';
import { ScanTable } from './ScanTable';

const renderLocation = ({ location, counts }) => <LocationRow location={location} {...counts} />;

/** The last tags or, on request, the progress of each location. */
export const CheckTable = ({ header, snapshot: { session, recentResults, locations } }) => {
  const { t } = useTranslation('scanning');
  const [showsLocations, setShowsLocations] = useState(false);
  const hasLocationTotals =
    hasSeveralLocations(locations) &&
    !(countsProducts(session) && locations.some(hasJoinedLocations));
  const buildView = () => ({
    title: t('locations.title'),
    rows: listExpectedLocations(locations),
    renderRow: renderLocation,
  });

  return (
    <ScanTable
      header={header}
      recentResults={recentResults}
      view={showsLocations ? buildView() : null}
      viewLabel={hasLocationTotals ? t('locations.show') : null}
      onToggleView={() => setShowsLocations(!showsLocations)}
    />
  );
};
