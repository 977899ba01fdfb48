import { useNavigation } from '@react-navigation/native';

import { SOURCE_TYPE } from '../../domain/records';
import { ROUTE } from '../../navigation/routes';
import { Card, IconTile, ListRow } from '../../widgets';
import { useListSummary } from '../../widgets/lists';
import { HiddenLossRow } from './HiddenLossRow';
import { ListStateRow } from './ListStateRow';
import { useHiddenLosses } from './useHiddenLosses';

const getIcon = ({ productTotals, sourceType }) => {
  if (productTotals) return 'barcode';
  return sourceType === SOURCE_TYPE.SHEET ? 'link-variant' : 'file-table-outline';
};

const TitleRow = ({ list }) => {
  const navigation = useNavigation();
  const summary = useListSummary(list);

  return (
    <ListRow
      leading={<IconTile name={getIcon(list)} />}
      title={list.name}
      subtitle={summary}
      onPress={() => navigation.navigate(ROUTE.LIST_DETAIL, { listId: list.id })}
    />
  );
};

/** A list and its present state. With `isCollapsed`, it shows only if the list has a loss. */
export const StockListCard = ({ list, status, isCollapsed }) => {
  const hiddenLosses = useHiddenLosses(list);
  const hasHiddenLoss = hiddenLosses.length > 0;
  const hasLoss = hasHiddenLoss || status?.state?.summary.unexplained.count > 0;
  if (isCollapsed && !hasLoss) return null;

  return (
    <Card hasRows testID="list-card">
      <TitleRow list={list} />
      <ListStateRow list={list} status={status} hasHiddenLoss={hasHiddenLoss} />
      {hasHiddenLoss ? <HiddenLossRow events={hiddenLosses} /> : null}
    </Card>
  );
};
