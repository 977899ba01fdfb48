import { useTranslation } from 'react-i18next';

import { DAMAGED_CODE } from '../../database';
import { useAsyncAction } from '../../hooks';
import { Banner, Button, EmptyState, Page, Typography } from '../../widgets';
import { PendingChangeList } from '../../widgets/sync';

const listDistinctChanges = lostWork => {
  const changes = lostWork.map(work => ({
    ...work,
    key: `${work.operation}/${work.recordId}`,
    refusalCode: DAMAGED_CODE,
  }));
  return [...new Map(changes.map(change => [change.key, change])).values()];
};

const LostWork = ({ lostWork }) => {
  const { t } = useTranslation('sync');
  if (!lostWork) return <Banner message={t('repair.lossUnknown')} />;
  if (lostWork.length === 0) return <Banner tone="matched" message={t('repair.nothingLost')} />;

  return (
    <>
      <Typography variant="bodyStrong">{t('repair.lostTitle')}</Typography>
      <PendingChangeList changes={listDistinctChanges(lostWork)} />
    </>
  );
};

/**
 * Offers to replace the damaged part of an account's data with the server's copy.
 *
 * @param {object} props
 * @param {?import('../../database/unsyncedWork').UnsyncedWork[]} props.lostWork `null` if unknown.
 */
export const RepairPage = ({ lostWork, onRepair }) => {
  const { t } = useTranslation('sync');
  const { isRunning, run } = useAsyncAction();

  return (
    <Page
      primaryAction={
        <Button
          icon="cloud-download-outline"
          label={t('repair.action')}
          isLoading={isRunning}
          onPress={() => run(onRepair)}
        />
      }
    >
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('repair.title')}
        message={t('repair.message')}
      >
        <LostWork lostWork={lostWork} />
      </EmptyState>
    </Page>
  );
};
