import { memo } from 'react';

import { useFormatters } from '../../hooks';
import { ItemActionRow, RowHint } from '../../widgets';
import { formatLocationCounts } from './formatLocationCounts';
import { useItemPage } from './useItemPage';

/** A product to refill, with the locations that have it. */
export const RefillRow = memo(({ product, session }) => {
  const formatters = useFormatters();
  const openItem = useItemPage(session);

  return (
    <ItemActionRow
      testID="refill-row"
      item={product}
      detail={product.group}
      onPress={() => openItem(product)}
    >
      <RowHint icon="map-marker-outline" color="extra">
        {formatLocationCounts(product.locationCounts, formatters)}
      </RowHint>
    </ItemActionRow>
  );
});
