import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSeveralLocations, listExpectedLocations } from '../../domain/locationProgress';
import { LocationRow } from './LocationRow';
import { ScanTable } from './ScanTable';

const renderLocation = ({ location, counts }) => <LocationRow location={location} {...counts} />;

/** The last tags or, on request, the progress of each location. */
export const CheckTable = ({ header, snapshot: { recentResults, locations } }) => {
  const { t } = useTranslation('scanning');
  const [showsLocations, setShowsLocations] = useState(false);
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
      viewLabel={hasSeveralLocations(locations) ? t('locations.show') : null}
      onToggleView={() => setShowsLocations(!showsLocations)}
    />
  );
};
