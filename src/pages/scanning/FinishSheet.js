import { useTranslation } from 'react-i18next';

import { listSkippedLocations } from '../../domain/locationProgress';
import { Card, ConfirmSheet, Icon, ListRow, Typography } from '../../widgets';

const MAX_LISTED_LOCATION_COUNT = 4;

/** Confirms finishing with items missing, and names the locations in which nothing was read. */
export const FinishSheet = ({ snapshot, ...sheetProps }) => {
  const { t } = useTranslation('scanning');
  const skippedLocations = sheetProps.isOpen ? listSkippedLocations(snapshot) : [];
  const unlistedCount = skippedLocations.length - MAX_LISTED_LOCATION_COUNT;

  if (skippedLocations.length === 0) {
    return (
      <ConfirmSheet
        icon="flag-checkered"
        title={t('finish.title')}
        message={t('finish.message', { count: snapshot.session.counts.missing })}
        confirmLabel={t('finish.confirm')}
        cancelLabel={t('finish.cancel')}
        {...sheetProps}
      />
    );
  }

  return (
    <ConfirmSheet
      icon="map-marker-alert"
      title={t('finish.skipped.title', { count: skippedLocations.length })}
      message={t('finish.skipped.message', { count: skippedLocations.length })}
      confirmLabel={t('finish.skipped.confirm')}
      cancelLabel={t('finish.cancel')}
      {...sheetProps}
    >
      <Card hasRows>
        {skippedLocations.slice(0, MAX_LISTED_LOCATION_COUNT).map(({ location, expectedCount }) => (
          <ListRow
            key={location}
            leading={<Icon name="map-marker-outline" color="warning" />}
            title={location}
            trailing={
              <Typography variant="caption" color="textMuted">
                {t('common:itemCount', { count: expectedCount })}
              </Typography>
            }
          />
        ))}
      </Card>
      {unlistedCount > 0 ? (
        <Typography variant="caption" color="textMuted" align="center">
          {t('finish.skipped.more', { count: unlistedCount })}
        </Typography>
      ) : null}
    </ConfirmSheet>
  );
};
