import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { BottomSheet, Button, Typography } from '../../widgets';

export const PurchaseErrorSheet = ({ error, onClose }) => {
  const { t } = useTranslation('subscription');
  const { formatError } = useFormatters();

  return (
    <BottomSheet
      isOpen={Boolean(error)}
      onClose={onClose}
      icon="store-alert-outline"
      tone="warning"
      title={t([`errorTitle.${error?.code}`, 'errorTitle.default'])}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {error ? <Typography color="textMuted">{formatError(error)}</Typography> : null}
    </BottomSheet>
  );
};
