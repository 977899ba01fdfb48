import { useTranslation } from 'react-i18next';

import { useServices, useToast } from '../../hooks';
import { Button } from './Button';

/** Opens `url` in the phone's browser or store app. */
export const LinkButton = ({ url, ...buttonProps }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  const openUrl = () =>
    links.openUrl(url).catch(() => showToast(t('linkFailed', { url }), { isError: true }));

  return <Button role="link" variant="text" onPress={openUrl} {...buttonProps} />;
};
