import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WHOLE_FILE_FILTER } from '../../domain/filter';
import { useSearch } from '../../hooks';
import {
  Banner,
  Button,
  EmptyState,
  FilterChips,
  ItemSummary,
  ItemTable,
  NoMatchState,
  SearchField,
  Typography,
} from '../../widgets';
import { FoundShareChart } from '../../widgets/results';

const ItemRow = ({ item }) => {
  const { t } = useTranslation('lists');
  return (
    <View style={styles.row}>
      <ItemSummary item={item} detail={item.qty === 1 ? null : t('quantity', { qty: item.qty })} />
      <View style={styles.placement}>
        {item.location ? (
          <Typography variant="caption" align="right" numberOfLines={2}>
            {item.location}
          </Typography>
        ) : null}
        {item.group ? (
          <Typography variant="caption" color="textMuted" align="right" numberOfLines={1}>
            {item.group}
          </Typography>
        ) : null}
      </View>
    </View>
  );
};

const renderItem = item => <ItemRow item={item} />;

const ColumnHeader = ({ title, mapping }) => {
  const { t } = useTranslation();
  const trailingField = ['location', 'group'].find(field => mapping[field]);
  return (
    <View style={[styles.row, styles.columnHeader]}>
      <Typography variant="label" color="textMuted" aria-live="polite">
        {title}
      </Typography>
      {trailingField ? (
        <Typography variant="label" color="textMuted">
          {t(`filter.${trailingField}.title`)}
        </Typography>
      ) : null}
    </View>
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
  const [query, setQuery] = useState('');
  const { rows, isSearching } = useSearch(filteredItems, query);
  const hasQuery = query.trim() !== '';
  const searchStatus = isSearching ? t('searching') : t('matchCount', { count: rows.length });

  const notices = (
    <>
      {list.skippedRowCount > 0 ? (
        <Banner
          message={t('skipped.message', { count: list.skippedRowCount })}
          action={{ label: t('skipped.review'), onPress: onReviewSkippedRows }}
        />
      ) : null}
      <FoundShareChart listId={list.id} />
    </>
  );

  const emptyState =
    filteredItems.length > 0 ? (
      <NoMatchState query={query} />
    ) : (
      <EmptyState
        icon="filter-off-outline"
        title={t('emptyFilter.title')}
        message={t('emptyFilter.message')}
      >
        <Button
          variant="secondary"
          label={t('emptyFilter.clear')}
          onPress={() => onChangeFilter(WHOLE_FILE_FILTER)}
        />
      </EmptyState>
    );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      <ItemTable
        isStriped
        rows={rows}
        renderRow={renderItem}
        header={
          <>
            <FilterChips items={items} filter={filter} onChange={onChangeFilter} />
            {hasQuery ? null : notices}
          </>
        }
        columnHeader={
          <ColumnHeader title={hasQuery ? searchStatus : t('itemColumn')} mapping={list.mapping} />
        }
        emptyState={emptyState}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  columnHeader: { justifyContent: 'space-between' },
  placement: { maxWidth: '32%' },
});
