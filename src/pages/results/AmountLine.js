import { useTranslation } from 'react-i18next';

import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';
import { Typography } from '../../widgets';

/** The value and weight of the found or the missing part, and how many of its rows have none. */
export const AmountLine = ({ part, total, amountUnits, color }) => {
  const { t } = useTranslation('results');
  const { formatAbsentAmounts, formatAmounts } = useFormatters();
  const text = joinParts([formatAmounts(total, amountUnits), formatAbsentAmounts(total)]);
  if (!text) return null;

  return (
    <Typography variant="caption" color={color}>
      {t(`rollUp.amounts.${part}`, { text })}
    </Typography>
  );
};
