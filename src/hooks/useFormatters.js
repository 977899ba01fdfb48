import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../localization';
import { useServices } from './useServices';

export const useFormatters = () => {
  const { i18n } = useTranslation();
  const { clock } = useServices();
  const { language } = i18n;
  // Screens stay mounted in the background overnight, after which "today" must render again.
  useSyncExternalStore(clock.onChange, () => startOfDay(clock.getTime()).getTime());
  return useMemo(() => createFormatters({ i18n, language, clock }), [i18n, language, clock]);
};
