import { useTranslation } from 'react-i18next';

import { Typography } from '../display/Typography';

export const StaleFilterWarning = () => {
  const { t } = useTranslation('reminders');

  return (
    <Typography variant="captionStrong" color="warning">
      {t('staleFilter')}
    </Typography>
  );
};
