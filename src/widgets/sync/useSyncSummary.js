import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks';
import { selectSyncState, selectSyncStatus, SYNC_STATE } from '../../selectors/syncSelectors';

const APPEARANCES = {
  [SYNC_STATE.SYNCED]: { icon: 'cloud-check-outline', tone: 'matched' },
  [SYNC_STATE.SYNCING]: { icon: 'cloud-sync-outline' },
  [SYNC_STATE.RESTORING]: { icon: 'backup-restore', tone: 'extra' },
  [SYNC_STATE.OFFLINE]: { icon: 'cloud-off-outline' },
  [SYNC_STATE.SLOW]: { icon: 'speedometer-slow', tone: 'warning' },
  [SYNC_STATE.FAILED]: { icon: 'cloud-alert-outline', tone: 'warning' },
  [SYNC_STATE.REFUSED]: { icon: 'cloud-alert-outline', tone: 'missing' },
  [SYNC_STATE.FULL]: { icon: 'database-alert-outline', tone: 'missing' },
  [SYNC_STATE.DAMAGED]: { icon: 'file-alert-outline', tone: 'missing' },
  [SYNC_STATE.INCOMPLETE]: { icon: 'cloud-alert-outline', tone: 'warning' },
  [SYNC_STATE.OUTDATED]: { icon: 'cellphone-arrow-down', tone: 'warning' },
};

/** Returns the sync state with its icon, tone and texts. */
export const useSyncSummary = () => {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const syncState = useSelector(selectSyncState);
  const { lastSyncedAt, pendingChanges } = useSelector(selectSyncStatus);
  const pendingCount = pendingChanges.length;
  const title = t(`state.${syncState}.title`);
  const lastSyncText =
    lastSyncedAt === null
      ? t('neverSynced')
      : t('lastSynced', { time: formatDateTime(lastSyncedAt, { isInline: true }) });

  return {
    ...APPEARANCES[syncState],
    syncState,
    pendingCount,
    title,
    lastSyncText,
    summaryText: pendingCount > 0 ? t('summary', { title, count: pendingCount }) : title,
  };
};
