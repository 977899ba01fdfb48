export { ActivityLog } from './ActivityLog';
export { buildCheckDraft, buildFindDraft, buildNoteDrafts } from './checkDrafts';
export { buildDeletionDraft, buildImportDraft, buildUpdateDraft } from './listDrafts';
export { loadResultsIfAvailable } from './missedRows';
