import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks';
import { Button } from '../controls/Button';

/** The action of a missing row. On a narrow screen it is one word. */
export const FindItemButton = ({ hasIcon = true, onPress }) => {
  const { t } = useTranslation();
  const label = t('actions.findItem');
  const content = useIsNarrowScreen()
    ? { label: t('find:shortTitle') }
    : { icon: hasIcon ? 'radar' : null, label };

  return <Button isCompact variant="tonal" aria-label={label} onPress={onPress} {...content} />;
};
