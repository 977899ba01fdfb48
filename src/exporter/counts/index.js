export { getHeaderLocation, guessCountColumns } from './countColumns';
export { buildCountFile } from './countFile';
export { indexCheck } from './indexCheck';
export { planCounts } from './planCounts';
