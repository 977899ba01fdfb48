export { loadOtherListNames, loadPreviousOutcomes } from './resultHints';
export { ResultRepository } from './ResultRepository';
