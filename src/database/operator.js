import { normalizeText } from '../domain/text';
import { COLLECTION } from './format';
import { FULL_DISK_POLICY } from './Transaction';

const RECENT_NAME_COUNT = 6;
const INITIAL_OPERATOR = { id: 'current', name: null, recentNames: [] };

/**
 * Returns who is counting on this phone. It does not sync.
 *
 * @returns {{ name: ?string, recentNames: string[] }}
 */
export const getOperator = source =>
  source.get(COLLECTION.OPERATOR, INITIAL_OPERATOR.id) ?? INITIAL_OPERATOR;

const addRecentName = (names, name) =>
  [name, ...names.filter(other => normalizeText(other) !== normalizeText(name))].slice(
    0,
    RECENT_NAME_COUNT
  );

export const createOperatorOperations = store => ({
  getOperator: () => getOperator(store),

  /** @param {?string} name */
  saveOperatorName: name =>
    store.runTransaction(transaction => {
      const { id, recentNames: names } = getOperator(transaction);
      const recentNames = name ? addRecentName(names, name) : names;
      transaction.put(COLLECTION.OPERATOR, { id, name, recentNames });
    }, FULL_DISK_POLICY.DEFER),

  onOperatorChange: listener =>
    store.onCommit(changes => {
      if (changes.some(({ collection }) => collection === COLLECTION.OPERATOR)) listener();
    }),
});
