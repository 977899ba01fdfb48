export { ListUpdateSheet } from './ListUpdateSheet';
export { TemplateButton } from './TemplateButton';
export { useIssuesPage } from './useIssuesPage';
export { useListSummary } from './useListSummary';
export { ValidationSummary } from './ValidationSummary';
