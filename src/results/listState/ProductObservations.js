import { CATEGORY } from '../../domain/classification';
import { createFilterPredicate } from '../../domain/filter';
import { memoize } from '../../domain/memoize';
import { isProductRow, sumQuantities } from '../../domain/products';
import { getObservationPeriod } from '../../domain/sessionHistory';
import { alignRowTime } from '../../domain/sessions';
import { coversScope, createUncountedPredicate } from '../../domain/sessionScope';
import { sumBy } from '../../domain/sumBy';
import { getNotedCount } from '../../domain/tagNotes';

/**
 * @typedef {object} Count What one session found of one product.
 * @property {object} session
 * @property {object[]} rows The product's present rows inside the session's scope.
 * @property {object} result Its product row, without the units of the uncounted locations.
 * @property {?number} firstReadAt Of its tags. A count is as old as its oldest read.
 */

const getCountTime = ({ session, firstReadAt }) =>
  firstReadAt ?? getObservationPeriod(session).lastReadAt;

/**
 * Keeps the counts of each product of a barcode list. A tag does not tell which row it belongs to,
 * so the difference of a wide count stands until newer counts have covered all of its rows.
 */
export class ProductObservations {
  /** @type {Map<string, { rows: object[], counts: Count[] }>} */
  #productsByGtin = new Map();
  #getFilterPredicate = memoize(session => createFilterPredicate(session.filter));
  #getUncountedPredicate = memoize(createUncountedPredicate);

  addItem(item) {
    const product = this.#productsByGtin.get(item.epc);
    if (product) product.rows.push(item);
    else this.#productsByGtin.set(item.epc, { rows: [item], counts: [] });
  }

  /** The product rows of a session come before its tags. */
  addResult(session, result) {
    const product = this.#productsByGtin.get(result.gtin);
    if (!product) return;
    if (isProductRow(result)) {
      const filteredRows = product.rows.filter(this.#getFilterPredicate(session));
      const isUncounted = this.#getUncountedPredicate(session);
      const rows = filteredRows.filter(row => !isUncounted(row));
      const qty = Math.max(0, result.qty - sumQuantities(filteredRows.filter(isUncounted)));
      const tagCounts = { matched: 0, surplusCount: 0, manualFindCount: 0 };
      product.counts.push({
        session,
        rows,
        result: { ...result, qty },
        firstReadAt: null,
        ...tagCounts,
      });
      return;
    }

    const count = product.counts.at(-1);
    if (count?.session !== session || result.category === null) return;
    const readAt = alignRowTime(session, result.lastReadAt);
    count.firstReadAt = Math.min(count.firstReadAt ?? readAt, readAt);
    count[result.category === CATEGORY.MATCHED ? 'matched' : 'surplusCount'] += 1;
    count.manualFindCount += Number(result.foundManually);
  }

  getTime(item) {
    const { counts } = this.#productsByGtin.get(item.epc);
    return Math.max(...counts.filter(({ rows }) => rows.includes(item)).map(getCountTime));
  }

  listEpcs() {
    return [...this.#productsByGtin.keys()];
  }

  /** @param {import('./StateTotal').StateTotal} total */
  addToTotal(gtin, total) {
    const product = this.#productsByGtin.get(gtin);
    let uncoveredRows = product.rows;
    const newerParts = [];

    product.counts.sort((first, second) => getCountTime(second) - getCountTime(first));
    for (const count of product.counts) {
      const { session, rows, result } = count;
      const ownRows = uncoveredRows.filter(row => rows.includes(row));
      if (ownRows.length === 0) continue;
      uncoveredRows = uncoveredRows.filter(row => !rows.includes(row));

      // What newer counts inside this one have reported is not reported twice.
      const parts = newerParts.filter(part => coversScope(session, part.session));
      const subtractParts = (value, name) => Math.max(0, value - sumBy(parts, part => part[name]));
      const listedCount = sumQuantities(ownRows);
      // Units beyond what the session expected arrived after it.
      const coveredCount = Math.min(listedCount, count.matched + count.surplusCount + result.qty);
      const qty = Math.min(coveredCount, subtractParts(result.qty, 'qty'));
      const found = {
        matched: coveredCount - qty,
        surplusCount: subtractParts(count.surplusCount, 'surplusCount'),
        manualFindCount: subtractParts(count.manualFindCount, 'manualFindCount'),
      };
      const notedCount = subtractParts(getNotedCount(result), 'notedCount');
      const note = notedCount > 0 ? { ...result.note, unitCount: notedCount } : null;
      newerParts.push({ session, qty, notedCount, ...found });

      const time = getCountTime(count);
      total.addUnchecked(listedCount - coveredCount);
      total.addFound(found, session.id, time);
      if (qty > 0) total.addMissing({ ...ownRows[0], gtin, qty, note }, session.id, time);
    }
    total.addUnchecked(sumQuantities(uncoveredRows));
  }
}
