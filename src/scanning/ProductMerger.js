import { OUTCOME } from '../domain/carryOver';
import { sumQuantities } from '../domain/products';
import { NOTE_REASON } from '../domain/records';
import { alignRowTime } from '../domain/sessions';
import { sumBy } from '../domain/sumBy';
import { getNotedCount, isNoteExpired } from '../domain/tagNotes';
import { createReadTombstone, isReadTombstone } from '../domain/tagReads';
import { compareText } from '../queries/sorting';
import { forEachInBatches, StepRunner } from '../tasks';

/**
 * @typedef {object} Product What the sources hold on one product of the new session.
 * @property {object[]} rows Its list rows inside the new session's filter.
 * @property {{ source: object, result: object }[]} counts The product row of each source with one.
 * @property {object[]} tags The tags of a `SourceMerger` that a source read.
 * @property {?import('../domain/records').TagNote} note
 * @property {?import('../domain/records').EarlierRead} earlierRead
 */

const compareReadTimes = (first, second) =>
  first.lastReadAt - second.lastReadAt || compareText(first.epc, second.epc);

const coversRow = (source, row) => source.isInFilter(row) && !source.isUncounted(row);

const isSeparate = (source, otherSource) =>
  !source.coversSource(otherSource) && !otherSource.coversSource(source);

/**
 * Returns the tags of a product that `source` missed. A tag that a wider check found can be
 * anywhere, so it is missed only if the units expected outside `source` cannot account for it.
 */
const listMissedTags = ({ rows, tags }, source) => {
  const unreadTags = tags.filter(
    tag => tag.finder && source.outcomes[tag.index] !== OUTCOME.MATCHED
  );
  const coveredTags = unreadTags.filter(({ finder }) => source.coversSource(finder));
  const widerTags = unreadTags.filter(
    ({ finder }) => !source.coversSource(finder) && finder.coversSource(source)
  );
  const outsideCount = sumQuantities(rows.filter(row => !coversRow(source, row)));
  const excessCount = unreadTags.length - coveredTags.length - outsideCount;
  return coveredTags.concat(widerTags.slice(0, Math.max(0, excessCount)));
};

/** Returns by how many units the list has grown, or else shrunk, beyond what one count knew of. */
const getUnitIncrease = ({ rows, tags }, { source, result }) => {
  const countedTags = tags.filter(tag => source.outcomes[tag.index] === OUTCOME.MATCHED);
  return sumQuantities(rows.filter(source.isInFilter)) - result.qty - countedTags.length;
};

/** Returns the units that a refresh has added, to rows that were counted, since the last count. */
const countAddedUnits = product => {
  const { rows, counts } = product;
  const lastCounts = new Set(
    rows.map(row => counts.findLast(({ source }) => source.isInFilter(row)))
  );
  const increase = sumBy([...lastCounts].filter(Boolean), count => getUnitIncrease(product, count));
  return Math.max(0, increase);
};

/** Returns the note of one count, without the sold units that a refresh has since taken off. */
const convertNote = (product, count) => {
  const { source, result } = count;
  const isSold = result.note.reason === NOTE_REASON.SOLD;
  const settledCount = isSold ? Math.max(0, -getUnitIncrease(product, count)) : 0;
  return {
    ...result.note,
    notedAt: alignRowTime(source.session, result.note.notedAt),
    unitCount: getNotedCount(result) - settledCount,
  };
};

/** Returns the newest note, and the notes of separate locations that add to it. */
const selectNotes = product => {
  const entries = product.counts
    .filter(({ result }) => result.note)
    .map(count => ({ source: count.source, note: convertNote(product, count) }))
    .filter(({ note }) => note.unitCount > 0)
    .sort((first, second) => second.note.notedAt - first.note.notedAt);
  return entries.filter(
    ({ source, note }, index) =>
      note.reason === entries[0].note.reason &&
      entries.slice(0, index).every(newer => isSeparate(source, newer.source))
  );
};

/** Returns the tags, read before a note, that must go for its units to be missing. */
const listNotedTags = ({ rows, tags, note }, entries) => {
  const isOverruled = tag =>
    entries.some(
      entry =>
        entry.source.outcomes[tag.index] === OUTCOME.MISSED &&
        !isNoteExpired(entry.note, tag.lastReadAt)
    );
  const excessCount = tags.length + note.unitCount - sumQuantities(rows);
  return tags.filter(isOverruled).slice(0, Math.max(0, excessCount));
};

/**
 * The part of a `SourceMerger` that barcode lists need. A product row names no tags, so this works
 * out which tags each source missed, and carries what the row holds itself.
 */
export class ProductMerger {
  #tagIndex;
  /** @type {Map<string, Product>} */
  #productsByGtin = new Map();
  #sources = new Set();

  constructor(tagIndex) {
    this.#tagIndex = tagIndex;
  }

  /** `earlierRead` is that of `result`, on this phone's clock. */
  addRow(source, result, earlierRead) {
    const product = this.#getProduct(result.gtin);
    if (!product?.rows.length) return;
    this.#sources.add(source);
    product.counts.push({ source, result });
    product.earlierRead = earlierRead ?? product.earlierRead;
  }

  /** Records the misses of `tags` in their sources, and resolves to those that a note overrules. */
  async resolve(tags, options) {
    const notedTags = [];
    if (this.#sources.size === 0) return notedTags;
    for (const source of this.#sources) {
      const outcomes = new Uint8Array(tags.length);
      outcomes.set(source.outcomes.subarray(0, tags.length));
      source.outcomes = outcomes;
    }

    const assignTag = tag => tag.result && this.#getProduct(tag.epc)?.tags.push(tag);
    const resolveProduct = gtin => {
      const product = this.#productsByGtin.get(gtin);
      product.tags.sort(compareReadTimes);
      for (const { source } of product.counts) {
        for (const tag of listMissedTags(product, source)) {
          source.outcomes[tag.index] = OUTCOME.MISSED;
          tag.isMissed = true;
        }
      }

      const entries = selectNotes(product);
      if (entries.length === 0) return;
      const unitCount = sumBy(entries, ({ note }) => note.unitCount);
      product.note = { ...entries[0].note, unitCount };
      notedTags.push(...listNotedTags(product, entries));
    };

    const steps = new StepRunner(2, options);
    await steps.runNext(step => forEachInBatches(tags, assignTag, step));
    const gtins = [...this.#productsByGtin.keys()];
    await steps.runNext(step => forEachInBatches(gtins, resolveProduct, step));
    return notedTags;
  }

  /**
   * Returns the `rows` of a product that no source covered, and the `count` of the unread units that
   * no source looked for: theirs, and those that were delivered since.
   */
  findUncoveredRows({ gtin, qty }) {
    const product = this.#getProduct(gtin);
    const { rows, counts, tags } = product;
    const isUncovered = row => row.qty > 0 && !counts.some(({ source }) => coversRow(source, row));
    const uncoveredRows = tags.length < qty ? rows.filter(isUncovered) : [];
    return {
      rows: uncoveredRows,
      count: Math.min(
        sumQuantities(uncoveredRows) + countAddedUnits(product),
        Math.max(0, qty - tags.length)
      ),
    };
  }

  /** Resolves to `tagReads` and a tombstone for each product with a note or an overruled read. */
  async addTombstones(tagReads, options) {
    if (this.#sources.size === 0) return tagReads;
    const assignEarlierRead = ({ epc, earlierRead }) => {
      const product = this.#getProduct(epc);
      if (product && !(product.earlierRead?.readAt > earlierRead.readAt)) {
        product.earlierRead = earlierRead;
      }
    };
    await forEachInBatches(tagReads.filter(isReadTombstone), assignEarlierRead, options);

    const tombstones = [];
    this.#productsByGtin.forEach(({ note, earlierRead }, gtin) => {
      if (note || earlierRead) tombstones.push({ ...createReadTombstone(gtin, earlierRead), note });
    });
    return tagReads.concat(tombstones);
  }

  /** Returns the product of a tag or a GTIN, unless the new session's list has no such product. */
  #getProduct(epc) {
    const gtin = this.#tagIndex.getItem(epc)?.gtin;
    if (!gtin) return undefined;
    if (!this.#productsByGtin.has(gtin)) {
      const rows = this.#tagIndex.matcher.listExpectedRows(gtin);
      this.#productsByGtin.set(gtin, { rows, counts: [], tags: [], note: null, earlierRead: null });
    }
    return this.#productsByGtin.get(gtin);
  }
}
