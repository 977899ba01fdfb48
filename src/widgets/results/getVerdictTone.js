import { VERDICT } from '../../domain/verdict';

/** Returns the colour token of a verdict. A surplus is as much a difference as a shortfall is. */
export const getVerdictTone = (kind, summary) => {
  if (kind === VERDICT.UNEXPLAINED || kind === VERDICT.MISSING) return 'missing';
  if (summary?.surplusCount > 0) return 'extra';
  return kind === VERDICT.ALL_FOUND ? 'matched' : 'text';
};
