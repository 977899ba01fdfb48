import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks';
import { SYNC_STATE } from '../../selectors/syncSelectors';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../layout/ListRow';
import { SyncSheet } from './SyncSheet';
import { useSyncSummary } from './useSyncSummary';

export const SyncSettingsRow = () => {
  const { t } = useTranslation('sync');
  const sheet = useDisclosure();
  const { syncState, icon, tone, lastSyncText, summaryText } = useSyncSummary();

  return (
    <>
      <ListRow
        leading={<IconTile name={icon} tone={tone} />}
        title={t('title')}
        subtitle={syncState === SYNC_STATE.SYNCED ? lastSyncText : summaryText}
        onPress={sheet.open}
      />
      <SyncSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
};
