import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';
import { ListRow, Typography } from '../../widgets';

/** The units of a barcode list that were read in one location. Pressing it shows their tags. */
export const FoundLocationRow = memo(({ row: { field, rollUp }, session, onOpenScope }) => {
  const { t } = useTranslation('results');
  const { formatAbsentAmounts, formatAmounts } = useFormatters();
  const { key, total } = rollUp;
  const text = joinParts([formatAmounts(total, session.amountUnits), formatAbsentAmounts(total)]);

  return (
    <ListRow
      testID="roll-up-row"
      title={total.foundLocation}
      subtitle={t('rollUp.counted', { count: total.count })}
      onPress={() => onOpenScope({ field, key, value: total.foundLocation }, 0)}
    >
      {text ? (
        <Typography variant="caption" color="textMuted">
          {t('rollUp.amounts.found', { text })}
        </Typography>
      ) : null}
    </ListRow>
  );
});
