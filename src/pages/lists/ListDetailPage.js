import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { WHOLE_FILE_FILTER } from '../../domain/filter';
import { getTextContext } from '../../domain/tagEncoding';
import { useDisclosure } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectStockList } from '../../selectors/recordSelectors';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Page,
  PageHeader,
} from '../../widgets';
import {
  RefreshSheets,
  useFilteredItems,
  useIssuesPage,
  useListRefresh,
  useListSummary,
} from '../../widgets/lists';
import { ItemBrowser } from './ItemBrowser';
import { ListMenu } from './ListMenu';

const DeletedList = () => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <Page header={<PageHeader title={t('title')} />}>
      <EmptyState icon="delete-outline" title={t('deleted.title')} message={t('deleted.message')}>
        <Button label={t('deleted.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Page>
  );
};

const ListDetail = ({ list }) => {
  const { t } = useTranslation('lists');
  const summary = useListSummary(list);
  const navigation = useNavigation();
  const menu = useDisclosure();
  const refresh = useListRefresh(list);
  const openIssues = useIssuesPage(list.name);
  const [filter, setFilter] = useState(WHOLE_FILE_FILTER);

  const { items, filteredItems, expectedCount, loading } = useFilteredItems(list, filter);
  const { importOptions, productTotals, rowCount } = list;

  const reviewSkippedRows = () => {
    const { skippedRows: issues, skippedRowCount } = list;
    // A list that version 1.0 imported has only their count.
    if (issues.length === 0) refresh.remapList();
    else
      openIssues(
        [{ kind: 'skipped', issues, omittedCount: skippedRowCount - issues.length }],
        'skipped'
      );
  };

  const renderContent = () => {
    if (loading.error) return <ErrorState error={loading.error} onRetry={loading.reload} />;
    if (!items) return <LoadingState progress={loading.progress} />;
    return (
      <ItemBrowser
        list={list}
        items={items}
        filteredItems={filteredItems}
        filter={filter}
        onChangeFilter={setFilter}
        onReviewSkippedRows={reviewSkippedRows}
      />
    );
  };

  const header = (
    <PageHeader
      title={list.name}
      subtitle={summary}
      actions={
        <>
          <IconButton icon="refresh" label={t('refresh.action')} onPress={refresh.refreshList} />
          <IconButton icon="dots-vertical" label={t('common:actions.more')} onPress={menu.open} />
        </>
      }
    />
  );

  return (
    <Page
      isScrollable={false}
      header={header}
      primaryAction={
        <Button
          icon="play"
          label={t('startCheck', {
            count: expectedCount ?? productTotals?.unitCount ?? rowCount,
            context: getTextContext(importOptions),
          })}
          isDisabled={!filteredItems?.length}
          onPress={() => navigation.navigate(ROUTE.SCAN_SESSION, { listId: list.id, filter })}
        />
      }
    >
      {renderContent()}
      <ListMenu list={list} isOpen={menu.isOpen} onClose={menu.close} onRemap={refresh.remapList} />
      <RefreshSheets list={list} refresh={refresh} />
    </Page>
  );
};

export const ListDetailPage = ({ route }) => {
  const list = useSelector(state => selectStockList(state, route.params.listId));
  return list ? <ListDetail key={list.id} list={list} /> : <DeletedList />;
};
