import { useCallback, useMemo } from 'react';

import { CATEGORY } from '../../domain/classification';
import { createUncountedPredicate } from '../../domain/sessionScope';
import { PRODUCT_FIELD } from '../../queries/productCounts';
import { loadOtherListNames, loadPreviousOutcomes } from '../../results';
import { FoundLocationRow } from './FoundLocationRow';
import { ProductRow } from './ProductRow';
import { RefillRow } from './RefillRow';
import { RemovedRow } from './RemovedRow';
import { ResultRow } from './ResultRow';
import { RollUpRow } from './RollUpRow';
import { useResultAccess } from './useResultAccess';
import { useResultHints } from './useResultHints';
import { VIEW_MODE } from './useResultView';

/**
 * Returns the `renderRow` of the table. It goes by the shape of a row, because a search shows the
 * matches of the previous view at first.
 */
export const useRowRenderer = ({ session, results, view, selection, onOpenScope, onEditNotes }) => {
  const { isEditable } = useResultAccess(session);
  const { mode, category, scope } = view;
  const { isActive: isSelecting, epcs: selectedEpcs, toggleEpc } = selection;
  const previousOutcomes = useResultHints(loadPreviousOutcomes, {
    session,
    results,
    isNeeded: category === CATEGORY.MISSING,
  });
  const otherListNames = useResultHints(loadOtherListNames, {
    session,
    results,
    isNeeded: category === CATEGORY.UNKNOWN,
  });
  const isUncounted = useMemo(() => createUncountedPredicate(session), [session]);
  // Find item goes on from one product to the next.
  const searchScope = scope?.field === PRODUCT_FIELD ? null : scope;

  return useCallback(
    row => {
      if (row.field === VIEW_MODE.FOUND_LOCATION) {
        return <FoundLocationRow row={row} session={session} onOpenScope={onOpenScope} />;
      }
      if (row.rollUp) return <RollUpRow row={row} session={session} onOpenScope={onOpenScope} />;
      if (row.isRemoved) return <RemovedRow result={row} session={session} />;
      if (row.locationCounts) {
        return mode === VIEW_MODE.REFILL ? (
          <RefillRow product={row} session={session} />
        ) : (
          <ProductRow product={row} session={session} onOpenScope={onOpenScope} />
        );
      }
      return (
        <ResultRow
          result={row}
          session={session}
          scope={searchScope}
          previousOutcome={previousOutcomes?.get(row.epc)}
          isUncounted={isUncounted(row)}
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
      isUncounted,
      mode,
      onEditNotes,
      onOpenScope,
      otherListNames,
      previousOutcomes,
      searchScope,
      selectedEpcs,
      session,
      toggleEpc,
    ]
  );
};
