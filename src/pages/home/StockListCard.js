import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { listUnsettledEvents } from '../../domain/listState';
import { SOURCE_TYPE } from '../../domain/records';
import { ROUTE } from '../../navigation/routes';
import { selectHiddenLosses } from '../../selectors/activitySelectors';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import { Card, IconTile, ListRow } from '../../widgets';
import { useListSummary } from '../../widgets/lists';
import { HiddenLossRow } from './HiddenLossRow';
import { ListStateRow } from './ListStateRow';

const getIcon = ({ productTotals, sourceType }) => {
  if (productTotals) return 'barcode';
  return sourceType === SOURCE_TYPE.SHEET ? 'link-variant' : 'file-table-outline';
};

/** A list and its present state. */
export const StockListCard = ({ list, status }) => {
  const navigation = useNavigation();
  const summary = useListSummary(list);
  const sessions = useSelector(selectFinishedSessions);
  const events = useSelector(state => selectHiddenLosses(state, list.id));
  const hiddenLosses = listUnsettledEvents(events, sessions, list);
  const hasHiddenLoss = hiddenLosses.length > 0;

  return (
    <Card hasRows testID="list-card">
      <ListRow
        leading={<IconTile name={getIcon(list)} />}
        title={list.name}
        subtitle={summary}
        onPress={() => navigation.navigate(ROUTE.LIST_DETAIL, { listId: list.id })}
      />
      <ListStateRow list={list} status={status} hasHiddenLoss={hasHiddenLoss} />
      {hasHiddenLoss ? <HiddenLossRow events={hiddenLosses} /> : null}
    </Card>
  );
};
