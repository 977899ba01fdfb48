import { useTranslation } from 'react-i18next';

import { Page, PageHeader } from '../../widgets';

/** The frame of every state that the Scan session screen has before its session is open. */
export const ScanStatusPage = pageProps => {
  const { t } = useTranslation('scanning');
  return <Page header={<PageHeader title={t('title')} />} {...pageProps} />;
};
