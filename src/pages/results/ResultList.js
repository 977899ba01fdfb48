import { useIsNarrowScreen, useSearch } from '../../hooks';
import { CategoryTabs, ItemTable, LoadingState } from '../../widgets';
import { EmptyResults } from './EmptyResults';
import { ListCaption } from './ListCaption';
import { ProductColumnHeader } from './ProductRow';
import { RefillControls } from './RefillControls';
import { ResultSummary } from './ResultSummary';
import { useResultRows } from './useResultRows';
import { useResultView, VIEW_MODE } from './useResultView';
import { useRowRenderer } from './useRowRenderer';
import { ViewControls } from './ViewControls';

const NO_ROWS = [];
const PRODUCT_TABLE_PROPS = { isStriped: true, columnHeader: <ProductColumnHeader /> };

const getRowKey = row => row.epc ?? `${row.field}:${row.rollUp.key}`;

/** The summary, tabs, search and rows of a session, which scroll together. */
export const ResultList = ({ session, results, removedRows, totals, selection, onEditNotes }) => {
  const { view, query, setQuery, changeView, openScope } = useResultView(
    session,
    totals,
    selection
  );
  const list = useResultRows(
    session,
    view.mode === VIEW_MODE.REMOVED ? removedRows : results,
    view
  );
  const { rows, isSearching } = useSearch(list.rows, query);
  const renderRow = useRowRenderer({
    session,
    results,
    view: list.view,
    selection,
    onOpenScope: openScope,
    onEditNotes,
  });

  const openView = patch => changeView({ mode: VIEW_MODE.TAG, scope: null, ...patch });
  const isTagView = view.mode === VIEW_MODE.TAG;
  const isCategoryEmpty = isTagView && session.counts[view.category] === 0;

  // On a small screen, the empty state needs their space.
  const hasViewControls = !(useIsNarrowScreen() && isCategoryEmpty && !query && !view.scope);

  const renderCaption = () => {
    if (isCategoryEmpty || view.mode === VIEW_MODE.PRODUCT) return null;
    const props = { session, view, onChangeView: changeView };
    return view.mode === VIEW_MODE.REFILL ? (
      <RefillControls {...props} products={list.view === view ? list.rows : NO_ROWS} />
    ) : (
      <ListCaption
        {...props}
        rows={rows}
        selection={selection}
        hasValues={totals.summary.missing.value !== null}
      />
    );
  };

  const header = (
    <>
      {/* The keyboard leaves no room for both the summary and the matches. */}
      {query ? null : (
        <ResultSummary
          session={session}
          totals={totals}
          removedRows={removedRows}
          onOpenView={openView}
        />
      )}
      <CategoryTabs
        counts={list.scopeCounts ?? session.counts}
        category={isTagView ? view.category : null}
        onChange={category => changeView({ category, mode: VIEW_MODE.TAG })}
      />
      {hasViewControls ? (
        <ViewControls
          session={session}
          view={view}
          query={query}
          totals={totals}
          hasRemovedRows={removedRows.length > 0}
          onOpenView={openView}
          onChangeQuery={setQuery}
        />
      ) : null}
      {renderCaption()}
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
        onOpenCategory={category => openView({ category })}
      />
    );

  return (
    <ItemTable
      rows={rows}
      renderRow={renderRow}
      {...(list.view.mode === VIEW_MODE.PRODUCT && PRODUCT_TABLE_PROPS)}
      getRowKey={getRowKey}
      header={header}
      emptyState={emptyState}
    />
  );
};
