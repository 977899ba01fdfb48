export { getVerdictTone } from './getVerdictTone';
export { NOTE_ICONS } from './noteIcons';
export { ShortfallHint } from './ShortfallHint';
export { UserMarks } from './UserMarks';
