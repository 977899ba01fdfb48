import { useTranslation } from 'react-i18next';

import { getFoundPercent } from '../../domain/classification';
import { Icon } from '../display/Icon';
import { ProgressRing } from '../display/ProgressRing';
import { Typography } from '../display/Typography';

/** The share found, at the size of a row's icon. */
export const SessionRing = ({ counts }) => {
  const { t } = useTranslation();
  const percent = getFoundPercent(counts);

  return (
    <ProgressRing percent={percent} size={44} strokeWidth={4}>
      {counts.missing === 0 ? (
        <Icon name="check" color="matched" />
      ) : (
        <Typography variant="label" size={11} allowFontScaling={false}>
          {t('percent', { value: percent })}
        </Typography>
      )}
    </ProgressRing>
  );
};
