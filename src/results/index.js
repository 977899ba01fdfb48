export { listCoveringSessions, loadHistoryEntry } from './itemHistory';
export { loadOtherListNames, loadPreviousOutcomes } from './resultHints';
export { ResultRepository } from './ResultRepository';
