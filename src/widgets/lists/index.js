export { ListUpdateSheet } from './ListUpdateSheet';
export { TemplateButton } from './TemplateButton';
export { useListSummary } from './useListSummary';
