export { FoundShareChart } from './FoundShareChart';
