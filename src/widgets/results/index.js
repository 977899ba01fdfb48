export { FoundShareChart } from './FoundShareChart';
export { NOTE_ICONS } from './noteIcons';
export { UserMarks } from './UserMarks';
