import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, SectionHeader } from '../../widgets';
import { StockListCard } from './StockListCard';

// Keeps the recent sessions within reach in an account with many lists.
const COLLAPSED_LIST_COUNT = 5;

export const StockListSection = ({ lists }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { listStateTracker } = useServices();
  const statuses = useSyncExternalStore(listStateTracker.subscribe, listStateTracker.getSnapshot);
  const [isExpanded, setIsExpanded] = useState(false);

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
      {lists.map((list, index) => (
        <StockListCard
          key={list.id}
          list={list}
          status={statuses.get(list.id)}
          isCollapsed={!isExpanded && index >= COLLAPSED_LIST_COUNT}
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
    </>
  );
};
