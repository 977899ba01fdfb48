import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks';
import { Button } from '../controls/Button';

/** The action of a missing row. On a narrow screen it gives the icon's width to the EPC. */
export const FindItemButton = ({ onPress }) => {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Button
      isCompact
      variant="tonal"
      icon={isNarrowScreen ? undefined : 'radar'}
      label={t('actions.findItem')}
      onPress={onPress}
    />
  );
};
