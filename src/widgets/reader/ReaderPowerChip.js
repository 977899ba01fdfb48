import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDisclosure } from '../../hooks';
import { selectPowerDbm } from '../../selectors/readerSelectors';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { BottomSheet } from '../sheets/BottomSheet';
import { PowerControl } from './PowerControl';

/** Shows the power, and changes it in a sheet, also while the reader is reading. */
export const ReaderPowerChip = () => {
  const { t } = useTranslation('reader');
  const powerDbm = useSelector(selectPowerDbm);
  const sheet = useDisclosure();

  return (
    <>
      <Chip
        icon="signal-distance-variant"
        label={t('power.chip', { powerDbm })}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('power.title')}
        footer={<Button label={t('common:actions.done')} onPress={sheet.close} />}
      >
        <PowerControl />
      </BottomSheet>
    </>
  );
};
