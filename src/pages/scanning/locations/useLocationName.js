import { useTranslation } from 'react-i18next';

/** Returns `getLocationName(location)`, which also names the items that have no location. */
export const useLocationName = () => {
  const { t } = useTranslation('scanning');
  return location => location || t('locations.none');
};
