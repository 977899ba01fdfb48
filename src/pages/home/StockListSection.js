import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import { ROUTE } from '../../navigation/routes';
import { Button, Card, IconTile, ListRow, SectionHeader } from '../../widgets';
import { useListSummary } from '../../widgets/lists';

// Keeps the recent sessions within reach in an account with many lists.
const COLLAPSED_LIST_COUNT = 5;

const StockListRow = ({ list }) => {
  const navigation = useNavigation();
  const summary = useListSummary(list);
  const icon = list.sourceType === SOURCE_TYPE.SHEET ? 'link-variant' : 'file-table-outline';

  return (
    <ListRow
      leading={<IconTile name={icon} />}
      title={list.name}
      subtitle={summary}
      onPress={() => navigation.navigate(ROUTE.LIST_DETAIL, { listId: list.id })}
    />
  );
};

export const StockListSection = ({ lists }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLists = isExpanded ? lists : lists.slice(0, COLLAPSED_LIST_COUNT);

  return (
    <>
      <SectionHeader title={t('stockLists')}>
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('import')}
          onPress={() => navigation.navigate(ROUTE.IMPORT)}
        />
      </SectionHeader>
      <Card hasRows>
        {visibleLists.map(list => (
          <StockListRow key={list.id} list={list} />
        ))}
        {lists.length > COLLAPSED_LIST_COUNT ? (
          <Button
            isCompact
            variant="text"
            label={isExpanded ? t('showFewerLists') : t('showAllLists', { total: lists.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : null}
      </Card>
    </>
  );
};
