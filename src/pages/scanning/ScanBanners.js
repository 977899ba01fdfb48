import { useTranslation } from 'react-i18next';

import { countReadTags } from '../../domain/classification';
import { SESSION_STATUS } from '../../domain/records';
import { useHasScanAccess } from '../../hooks';
import { Banner } from '../../widgets';
import { LowBatteryBanner } from '../../widgets/reader';
import { SessionAgeBanner } from '../../widgets/scanning';
import { PendingPaymentBanner } from '../../widgets/subscription';

/** The notices that apply to the open session, most urgent first. */
export const ScanBanners = ({ session }) => {
  const { t } = useTranslation('scanning');
  const hasAccess = useHasScanAccess();
  const isCarriedDraft =
    session.status === SESSION_STATUS.DRAFT && session.sourceSessions.length > 0;

  return (
    <>
      {hasAccess ? null : (
        <Banner icon="lock" title={t('noAccess.title')} message={t('noAccess.message')} />
      )}
      {session.wasInterrupted ? (
        <Banner icon="restart" title={t('interrupted.title')} message={t('interrupted.message')} />
      ) : null}
      <LowBatteryBanner />
      <PendingPaymentBanner />
      <SessionAgeBanner session={session} />
      {isCarriedDraft ? (
        <Banner
          tone="extra"
          icon="call-merge"
          title={t('carried.title', { count: countReadTags(session.counts) })}
          message={t('carried.message')}
        />
      ) : null}
    </>
  );
};
