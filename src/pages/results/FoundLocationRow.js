import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../widgets';
import { AmountLine } from './AmountLine';

/** The units of a barcode list that were read in one location. Pressing it shows their tags. */
export const FoundLocationRow = memo(({ row: { field, rollUp }, session, onOpenScope }) => {
  const { t } = useTranslation('results');
  const { key, total } = rollUp;

  return (
    <ListRow
      testID="roll-up-row"
      title={total.foundLocation}
      subtitle={t('rollUp.counted', { count: total.count })}
      onPress={() => onOpenScope({ field, key, value: total.foundLocation }, 0)}
    >
      <AmountLine part="found" total={total} amountUnits={session.amountUnits} color="textMuted" />
    </ListRow>
  );
});
