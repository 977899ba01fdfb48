import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { BottomSheet } from '../sheets/BottomSheet';
import { PowerControl } from './PowerControl';

/** Shows the power, and changes it in a sheet, also while the reader is reading. */
export const ReaderPowerChip = ({ power }) => {
  const { t } = useTranslation('reader');
  const sheet = useDisclosure();

  return (
    <>
      <Chip
        icon="signal-distance-variant"
        label={t('power.chip', { powerDbm: power.valueDbm })}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('power.title')}
        footer={<Button label={t('common:actions.done')} onPress={sheet.close} />}
      >
        <PowerControl power={power} />
      </BottomSheet>
    </>
  );
};
