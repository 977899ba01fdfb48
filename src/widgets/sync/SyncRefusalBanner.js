import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRecordRefusalState } from '../../selectors/syncSelectors';
import { Banner } from '../feedback/Banner';
import { useSyncNow } from './useSyncNow';

/** Renders nothing unless a change to the list or reminder cannot be sent. */
export const SyncRefusalBanner = ({ recordId }) => {
  const { t } = useTranslation('sync');
  const refusalState = useSelector(state => selectRecordRefusalState(state, recordId));
  const syncNowProps = useSyncNow();
  if (!refusalState) return null;

  return (
    <Banner
      tone="missing"
      icon="cloud-alert-outline"
      title={t('notSynced')}
      message={t(`state.${refusalState}.banner`)}
      action={{ label: t('common:actions.retry'), ...syncNowProps }}
    />
  );
};
