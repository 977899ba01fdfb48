export { ReminderCards } from './ReminderCards';
export { StaleFilterWarning } from './StaleFilterWarning';
export { useHasStaleFilter } from './useHasStaleFilter';
export { useScheduleText } from './useScheduleText';
