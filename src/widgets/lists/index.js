export { DropdownRow } from './DropdownRow';
export { ListUpdateSheet } from './ListUpdateSheet';
export { RefreshSheets } from './RefreshSheets';
export { TemplateButton } from './TemplateButton';
export { useIssuesPage } from './useIssuesPage';
export { useListRefresh } from './useListRefresh';
export { useListSummary } from './useListSummary';
export { ValidationSummary } from './ValidationSummary';
