import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../localization';
import { useServices } from './useServices';

export const useFormatters = () => {
  const { i18n } = useTranslation();
  const { clock } = useServices();
  const { language } = i18n;
  return useMemo(() => createFormatters({ i18n, language, clock }), [i18n, language, clock]);
};
