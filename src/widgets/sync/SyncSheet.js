import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSyncStatus, SYNC_STATE } from '../../selectors/syncSelectors';
import { Button } from '../controls/Button';
import { Typography } from '../display/Typography';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { BottomSheet } from '../sheets/BottomSheet';
import { LossList } from './LossList';
import { PendingChangeList } from './PendingChangeList';
import { QuotaRemedies } from './QuotaRemedies';
import { TransferCard } from './TransferCard';
import { useSyncNow } from './useSyncNow';
import { useSyncSummary } from './useSyncSummary';

export const SyncSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('sync');
  const { errorCode, losses, pendingChanges, transfer } = useSelector(selectSyncStatus);
  const { syncState, icon, tone, title, lastSyncText } = useSyncSummary();
  const syncNowProps = useSyncNow();
  const navigation = useNavigation();

  const closeAndNavigate = routeName => {
    onClose();
    navigation.navigate(routeName);
  };

  const footer = (
    <>
      <Typography variant="caption" color="textMuted" align="center">
        {lastSyncText}
      </Typography>
      <Button icon="sync" label={t('syncNow')} {...syncNowProps} />
    </>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      icon={icon}
      tone={tone}
      footer={footer}
    >
      <Typography color="textMuted">{t(`state.${syncState}.message`)}</Typography>
      {syncState === SYNC_STATE.FAILED ? (
        <ErrorBanner tone="warning" error={{ code: errorCode }} />
      ) : null}
      {syncState === SYNC_STATE.FULL ? <QuotaRemedies onNavigate={closeAndNavigate} /> : null}
      {transfer ? <TransferCard transfer={transfer} /> : null}
      {pendingChanges.length > 0 ? (
        <>
          <Typography variant="bodyStrong">
            {t('waiting', { count: pendingChanges.length })}
          </Typography>
          <PendingChangeList changes={pendingChanges} />
        </>
      ) : null}
      {losses.length > 0 ? <LossList losses={losses} /> : null}
    </BottomSheet>
  );
};
