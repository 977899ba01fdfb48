import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsRecordRefused } from '../../selectors/syncSelectors';
import { Banner } from '../feedback/Banner';
import { useSyncNow } from './useSyncNow';

/** Renders nothing unless the server has refused a change to the list, session or reminder. */
export const SyncRefusalBanner = ({ recordId }) => {
  const { t } = useTranslation('sync');
  const isRefused = useSelector(state => selectIsRecordRefused(state, recordId));
  const syncNowProps = useSyncNow();
  if (!isRefused) return null;

  return (
    <Banner
      tone="missing"
      icon="cloud-alert-outline"
      title={t('refusal.title')}
      message={t('refusal.message')}
      action={{ label: t('common:actions.retry'), ...syncNowProps }}
    />
  );
};
