import { useCallback, useState } from 'react';

import { CATEGORY } from '../../domain/classification';
import { useSearch } from '../../hooks';
import { loadOtherListNames, loadPreviousOutcomes } from '../../results';
import { CategoryTabs, ItemTable, LoadingState } from '../../widgets';
import { EmptyResults } from './EmptyResults';
import { ListCaption } from './ListCaption';
import { ResultRow } from './ResultRow';
import { RollUpRow } from './RollUpRow';
import { useResultAccess } from './useResultAccess';
import { useResultHints } from './useResultHints';
import { useResultRows } from './useResultRows';
import { ViewControls } from './ViewControls';

const getRowKey = row => row.epc ?? `${row.field}:${row.rollUp.key}`;

const createTagView = (missingCount, scope = null) => ({
  rollUpField: null,
  category: missingCount > 0 ? CATEGORY.MISSING : CATEGORY.MATCHED,
  scope,
});

/** The tabs, search and rows of a session, which scroll together with `summary`. */
export const ResultList = ({ session, results, summary, selection, onEditNotes }) => {
  const { isEditable } = useResultAccess(session);
  const [view, setView] = useState(() => createTagView(session.counts.missing));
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
    setView(createTagView(missingTagCount, { field, key, value }));
  }, []);

  const { isActive: isSelecting, epcs: selectedEpcs, toggleEpc } = selection;
  const renderRow = useCallback(
    row =>
      row.rollUp ? (
        <RollUpRow row={row} onPress={openRollUp} />
      ) : (
        <ResultRow
          result={row}
          session={session}
          scope={view.scope}
          previousOutcome={previousOutcomes?.get(row.epc)}
          otherListName={otherListNames?.get(row.epc)}
          isEditable={isEditable}
          isSelecting={isSelecting}
          isSelected={selectedEpcs.has(row.epc)}
          onToggle={toggleEpc}
          onEditNotes={onEditNotes}
        />
      ),
    [
      isEditable,
      isSelecting,
      onEditNotes,
      openRollUp,
      otherListNames,
      previousOutcomes,
      selectedEpcs,
      session,
      toggleEpc,
      view.scope,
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
      <ViewControls view={view} query={query} onChangeView={changeView} onChangeQuery={setQuery} />
      {isCategoryEmpty ? null : (
        <ListCaption view={view} rows={rows} selection={selection} isEditable={isEditable} />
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

  return (
    <ItemTable
      rows={rows}
      renderRow={renderRow}
      getRowKey={getRowKey}
      header={header}
      emptyState={emptyState}
    />
  );
};
