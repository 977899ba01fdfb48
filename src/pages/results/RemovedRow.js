import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { isProductRow } from '../../domain/products';
import { joinParts } from '../../domain/text';
import { CATEGORY_ICONS, ItemActionRow, RowHint } from '../../widgets';
import { UserMarks } from '../../widgets/results';
import { useItemPage } from './useItemPage';

/** An item that has left the list, with what the earlier check found. */
export const RemovedRow = memo(({ result, session }) => {
  const { t } = useTranslation('results');
  const openItem = useItemPage(session);
  const category = result.category === CATEGORY.MISSING ? CATEGORY.MISSING : CATEGORY.MATCHED;
  const context = isProductRow(result) ? 'product' : undefined;

  return (
    <ItemActionRow
      testID="removed-row"
      item={result}
      detail={joinParts([result.group, result.location])}
      amountUnits={session.amountUnits}
      onPress={() => openItem(result)}
    >
      <RowHint icon={CATEGORY_ICONS[category]} color={category}>
        {t(`hints.removed.${category}`, { context, value: result.qty })}
      </RowHint>
      <UserMarks row={result} />
    </ItemActionRow>
  );
});
