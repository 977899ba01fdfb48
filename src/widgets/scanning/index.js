export { CountedByChip } from './CountedByChip';
export { DeleteSessionSheet } from './DeleteSessionSheet';
export { DiscardSessionSheet } from './DiscardSessionSheet';
export { OpenSessionCard } from './OpenSessionCard';
export { OpenSessionRow } from './OpenSessionRow';
export { SessionAgeBanner } from './SessionAgeBanner';
export { UnsavedReadsBanner } from './UnsavedReadsBanner';
