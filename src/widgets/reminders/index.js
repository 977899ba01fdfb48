export { ReminderCards } from './ReminderCards';
export { useScheduleText } from './useScheduleText';
