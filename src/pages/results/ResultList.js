import { useCallback, useState } from 'react';

import { CATEGORY } from '../../domain/classification';
import { countsProducts, getTextContext } from '../../domain/tagEncoding';
import { useSearch } from '../../hooks';
import { PRODUCT_FIELD } from '../../queries/productCounts';
import { loadOtherListNames, loadPreviousOutcomes } from '../../results';
import { CategoryTabs, ItemTable, LoadingState } from '../../widgets';
import { EmptyResults } from './EmptyResults';
import { ListCaption } from './ListCaption';
import { ProductColumnHeader, ProductRow } from './ProductRow';
import { ResultRow } from './ResultRow';
import { RollUpRow } from './RollUpRow';
import { useResultAccess } from './useResultAccess';
import { useResultHints } from './useResultHints';
import { useResultRows } from './useResultRows';
import { ViewControls } from './ViewControls';

const getRowKey = row => row.epc ?? `${row.field}:${row.rollUp.key}`;

/** Opens on the category that `difference`, counted less expected, points to. */
const createTagView = (difference, scope = null) => {
  const otherCategory = difference > 0 ? CATEGORY.EXTRA : CATEGORY.MATCHED;
  return { rollUpField: null, category: difference < 0 ? CATEGORY.MISSING : otherCategory, scope };
};

const createInitialView = session => ({
  ...createTagView(-session.counts.missing),
  rollUpField: countsProducts(session) ? PRODUCT_FIELD : null,
});

/** The tabs, search and rows of a session, which scroll together with `summary`. */
export const ResultList = ({ session, results, summary, selection, onEditNotes }) => {
  const { isEditable } = useResultAccess(session);
  const [view, setView] = useState(() => createInitialView(session));
  const [query, setQuery] = useState('');
  const list = useResultRows(results, view);
  const { rows, isSearching } = useSearch(list.rows, query);

  const previousOutcomes = useResultHints(loadPreviousOutcomes, {
    session,
    results,
    isNeeded: view.category === CATEGORY.MISSING,
  });
  const otherListNames = useResultHints(loadOtherListNames, {
    session,
    results,
    isNeeded: view.category === CATEGORY.UNKNOWN,
  });

  const changeView = patch => {
    selection.stop();
    setView({ ...view, ...patch });
  };
  const openCategory = category => changeView({ category, rollUpField: null });
  const openRollUp = useCallback(({ field, rollUp: { key, value, missingTagCount } }) => {
    setQuery('');
    setView(createTagView(-missingTagCount, { field, key, value }));
  }, []);
  const openProduct = useCallback(({ difference, gtin, stockCode }) => {
    setQuery('');
    setView(createTagView(difference, { field: PRODUCT_FIELD, key: gtin, value: stockCode }));
  }, []);

  // Find item goes on from one product to the next.
  const searchScope = view.scope?.field === PRODUCT_FIELD ? null : view.scope;
  const { isActive: isSelecting, epcs: selectedEpcs, toggleEpc } = selection;
  const renderRow = useCallback(
    row => {
      if ('difference' in row) return <ProductRow product={row} onPress={openProduct} />;
      if (row.rollUp)
        return (
          <RollUpRow
            row={row}
            measure={countsProducts(session) ? 'units' : 'tags'}
            onPress={openRollUp}
          />
        );
      return (
        <ResultRow
          result={row}
          session={session}
          scope={searchScope}
          previousOutcome={previousOutcomes?.get(row.epc)}
          otherListName={otherListNames?.get(row.epc)}
          isEditable={isEditable}
          isSelecting={isSelecting}
          isSelected={selectedEpcs.has(row.epc)}
          onToggle={toggleEpc}
          onEditNotes={onEditNotes}
        />
      );
    },
    [
      isEditable,
      isSelecting,
      onEditNotes,
      openProduct,
      openRollUp,
      otherListNames,
      previousOutcomes,
      selectedEpcs,
      searchScope,
      session,
      toggleEpc,
    ]
  );

  const isCategoryEmpty = !view.rollUpField && session.counts[view.category] === 0;
  const header = (
    <>
      {/* The keyboard leaves no room for both the summary and the matches. */}
      {query ? null : summary}
      <CategoryTabs
        counts={list.scopeCounts ?? session.counts}
        category={view.rollUpField ? null : view.category}
        onChange={openCategory}
      />
      <ViewControls
        session={session}
        view={view}
        query={query}
        onChangeView={changeView}
        onChangeQuery={setQuery}
      />
      {isCategoryEmpty || view.rollUpField === PRODUCT_FIELD ? null : (
        <ListCaption
          context={getTextContext(session)}
          view={view}
          rows={rows}
          selection={selection}
          isEditable={isEditable}
        />
      )}
    </>
  );
  const emptyState =
    list.isLoading || isSearching ? (
      <LoadingState />
    ) : (
      <EmptyResults
        session={session}
        results={results}
        view={list.view}
        query={query}
        onOpenCategory={category => changeView({ category, rollUpField: null, scope: null })}
      />
    );

  const productProps = { isStriped: true, columnHeader: <ProductColumnHeader /> };

  return (
    <ItemTable
      rows={rows}
      renderRow={renderRow}
      {...(list.view.rollUpField === PRODUCT_FIELD && productProps)}
      getRowKey={getRowKey}
      header={header}
      emptyState={emptyState}
    />
  );
};
