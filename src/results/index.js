export { listCoveringSessions, loadHistoryEntry } from './itemHistory';
export { ListStateTracker } from './listState/ListStateTracker';
export { loadOtherListNames, loadPreviousOutcomes } from './resultHints';
export { loadRemovedRows } from './removedRows';
export { ResultRepository } from './ResultRepository';
