import { useTranslation } from 'react-i18next';

import { Banner } from '../../../widgets';

/** Leads to the offer of `useLayoutOffer` during a scan, and after "Not now". */
export const LayoutOfferBanner = ({ layoutOffer: { offer, isOpen, open } }) => {
  const { t } = useTranslation('layout');
  if (!offer || isOpen) return null;

  return (
    <Banner
      tone="extra"
      icon="tag-search-outline"
      title={t('banner.title')}
      action={{ label: t('banner.open'), onPress: open }}
    />
  );
};
