import { getExpectedCount } from './classification';

/**
 * @typedef {object} Total Of some result rows. An amount field that the list lacks is `null`.
 * @property {number} count Tags, or units for a barcode list.
 * @property {?{ amount: ?string, absentCount: number }} value
 * @property {?{ amount: ?string, absentCount: number }} weight
 */

/**
 * @typedef {object} ResultSummary What a verdict needs from the rows of a session.
 * @property {Total} missing
 * @property {Total} unexplained The part of `missing` without a note.
 * @property {Object<string, number>} notedCounts The other part, by `NOTE_REASON` value.
 * @property {number} surplusCount Units too many, of the products inside the filter.
 * @property {number} misplacedCount
 * @property {number} manualFindCount
 */

export const VERDICT = {
  UNEXPLAINED: 'unexplained',
  EXPLAINED: 'explained',
  /** Items are missing, and the session has no summary to tell whether notes explain them. */
  MISSING: 'missing',
  ALL_FOUND: 'allFound',
  NOTHING_EXPECTED: 'nothingExpected',
};

export const FINDING = {
  UNCOUNTED: 'uncounted',
  SURPLUS: 'surplus',
  MISPLACED: 'misplaced',
  FOUND_MANUALLY: 'foundManually',
};

const getVerdictKind = ({ counts, summary }) => {
  if (getExpectedCount(counts) === 0) return VERDICT.NOTHING_EXPECTED;
  if (counts.missing === 0) return VERDICT.ALL_FOUND;
  if (!summary) return VERDICT.MISSING;
  return summary.unexplained.count > 0 ? VERDICT.UNEXPLAINED : VERDICT.EXPLAINED;
};

const listFindings = ({ summary, uncountedLocations = [] }) =>
  Object.entries({
    [FINDING.UNCOUNTED]: uncountedLocations.length,
    ...summary.notedCounts,
    [FINDING.SURPLUS]: summary.surplusCount,
    [FINDING.MISPLACED]: summary.misplacedCount,
    [FINDING.FOUND_MANUALLY]: summary.manualFindCount,
  })
    .filter(([, count]) => count > 0)
    .map(([type, count]) => ({ type, count }));

/**
 * Returns the verdict of a finished session, which every screen and file shows. The `type` of a
 * finding is a `NOTE_REASON` or a `FINDING` value.
 *
 * @returns {{ kind: string, unexplained: ?Total, findings: { type: string, count: number }[] }}
 */
export const getVerdict = session => ({
  kind: getVerdictKind(session),
  unexplained: session.summary?.unexplained ?? null,
  findings: session.summary ? listFindings(session) : [],
});
