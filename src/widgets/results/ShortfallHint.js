import { useTranslation } from 'react-i18next';

import { isProductRow } from '../../domain/products';
import { CATEGORY_ICONS } from '../stock/CategoryIcon';
import { RowHint } from '../stock/RowHint';

/** The missing units of a product. It renders nothing for a tag. */
export const ShortfallHint = ({ row }) => {
  const { t } = useTranslation('results');
  if (!isProductRow(row) || row.qty === 0) return null;

  return (
    <RowHint icon={CATEGORY_ICONS.missing} color="missing">
      {t('rollUp.short', { value: row.qty })}
    </RowHint>
  );
};
