import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, Card, IconTile, ListRow, SectionHeader } from '../../widgets';

// Keeps the recent sessions within reach in an account with many lists.
const COLLAPSED_LIST_COUNT = 5;

export const StockListSection = ({ lists }) => {
  const { t } = useTranslation('home');
  const { formatDateTime } = useFormatters();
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
          <ListRow
            key={list.id}
            leading={
              <IconTile
                name={list.sourceType === SOURCE_TYPE.SHEET ? 'link-variant' : 'file-table-outline'}
              />
            }
            title={list.name}
            subtitle={t('listSummary', {
              count: list.rowCount,
              time: formatDateTime(list.lastRefreshedAt, { isInline: true }),
            })}
            onPress={() => navigation.navigate(ROUTE.LIST_DETAIL, { listId: list.id })}
          />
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
