import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWholeFile, WHOLE_FILE_FILTER } from '../../domain/filter';
import { countsProducts, getTextContext } from '../../domain/tagEncoding';
import { useSearch } from '../../hooks';
import {
  Banner,
  Button,
  EmptyState,
  FilterChips,
  ItemTable,
  NoMatchState,
  SearchField,
} from '../../widgets';
import { CountedByChip } from '../../widgets/scanning';
import { SyncRefusalBanner } from '../../widgets/sync';
import { ByLocationSwitch } from './ByLocationSwitch';
import { ColumnHeader } from './ColumnHeader';
import { ItemRow } from './ItemRow';
import { useSortedItems } from './useSortedItems';

// A product can have several rows.
const getProductKey = (item, index) => `${item.epc}:${index}`;

// A refresh can remove the last item of the selected group or location.
const EmptyFilterState = ({ onClear }) => {
  const { t } = useTranslation('lists');
  return (
    <EmptyState
      icon="filter-off-outline"
      title={t('emptyFilter.title')}
      message={t('emptyFilter.message')}
    >
      <Button variant="secondary" label={t('emptyFilter.clear')} onPress={onClear} />
    </EmptyState>
  );
};

/** The search field, filter chips and item table of List detail. */
export const ItemBrowser = ({
  list,
  items,
  filteredItems,
  filter,
  onChangeFilter,
  onReviewSkippedRows,
}) => {
  const { t } = useTranslation('lists');
  const tableRef = useRef(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState(null);
  const { sortedItems, isSorting } = useSortedItems(filteredItems, order);
  const { rows, isSearching } = useSearch(sortedItems, query);
  const { importOptions } = list;
  const hasQuery = query.trim() !== '';
  const isBarcodeList = countsProducts(importOptions);

  const renderRow = useCallback(
    item => <ItemRow list={list} item={isBarcodeList ? { ...item, gtin: item.epc } : item} />,
    [isBarcodeList, list]
  );

  const changeQuery = text => {
    setQuery(text);
    tableRef.current.scrollToOffset({ offset: 0, animated: false });
  };

  const clearFilter = () => onChangeFilter(WHOLE_FILE_FILTER);

  const getStatus = () => {
    if (isSorting) return t('sort.running');
    if (isSearching) return t('searching');
    return hasQuery ? t('matchCount', { count: rows.length }) : null;
  };

  const notices = (
    <>
      <CountedByChip />
      <SyncRefusalBanner recordId={list.id} />
      {list.skippedRowCount > 0 ? (
        <Banner
          message={t('skipped.message', { count: list.skippedRowCount })}
          action={{ label: t('skipped.review'), onPress: onReviewSkippedRows }}
        />
      ) : null}
      <ByLocationSwitch listId={list.id} filter={filter} filteredItems={filteredItems} />
    </>
  );

  return (
    <>
      <SearchField
        value={query}
        onChangeText={changeQuery}
        placeholder={t('searchPlaceholder', { context: getTextContext(importOptions) })}
      />
      <ItemTable
        ref={tableRef}
        isStriped
        rows={rows}
        renderRow={renderRow}
        getRowKey={isBarcodeList ? getProductKey : undefined}
        header={
          <>
            <FilterChips
              items={items}
              importOptions={importOptions}
              filter={filter}
              onChange={onChangeFilter}
            />
            {hasQuery ? null : notices}
          </>
        }
        columnHeader={
          <ColumnHeader
            mapping={list.mapping}
            status={getStatus()}
            order={order}
            onChangeOrder={setOrder}
          />
        }
        emptyState={
          filteredItems.length > 0 ? (
            <NoMatchState query={query}>
              {isWholeFile(filter) ? null : (
                <Button variant="secondary" label={t('searchWholeList')} onPress={clearFilter} />
              )}
            </NoMatchState>
          ) : (
            <EmptyFilterState onClear={clearFilter} />
          )
        }
      />
    </>
  );
};
