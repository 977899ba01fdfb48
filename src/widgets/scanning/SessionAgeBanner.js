import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { isReadStale } from '../../domain/carryOver';
import { useCurrentTime } from '../../hooks';
import { Banner } from '../feedback/Banner';

/** Suggests a new check once the open `session` is over 24 hours old. */
export const SessionAgeBanner = ({ session: { startedAt }, ...bannerProps }) => {
  const { t } = useTranslation('scanning');
  const now = useCurrentTime();
  if (!isReadStale(startedAt, now)) return null;

  return (
    <Banner
      icon="clock-alert-outline"
      title={t('age.title', { count: Math.floor((now - startedAt) / millisecondsInDay) })}
      message={t('age.message')}
      {...bannerProps}
    />
  );
};
