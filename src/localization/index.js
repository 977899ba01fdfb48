export { formatAuditLabel, formatFilterValue } from './auditLabel';
export { createFormatters } from './formatters';
export { LANGUAGE_OPTIONS, createI18n } from './i18n';
export { formatNoteReason, formatRowNote, formatUnitCount } from './noteText';
export { localizeDigits } from './numbers';
