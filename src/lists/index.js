export { ListRepository } from './ListRepository';
export { SourceReader } from './SourceReader';
