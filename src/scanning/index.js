export { createScanner } from './createScanner';
