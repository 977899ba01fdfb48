export { createSyncEngine } from './syncEngine';
