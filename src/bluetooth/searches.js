import { Buffer } from 'buffer';

import { decodeGtin, listSgtins } from '../domain/gtin';
import { SELECT } from './gen2';

// A mask's bit count must fit in one byte.
const MAX_MASK_BYTES = 31;
// The partition, company prefix and item reference. The header and filter value before them vary.
const PRODUCT_START_BIT = 11;
const PRODUCT_BIT_COUNT = 47;

/**
 * @typedef {object} Search
 * @property {string} key Equal searches have equal keys.
 * @property {{ bitOffset: number, bitCount: number, bytes: Buffer }[]} masks A tag answers if it
 *   matches any of them.
 * @property {boolean} hasOneTag
 * @property {(epc: string) => boolean} isTarget
 */

/** @returns {Search} */
export const createTagSearch = epc => {
  const bytes = Buffer.from(epc, 'hex').slice(0, MAX_MASK_BYTES);
  return {
    key: `epc:${epc}`,
    masks: [{ bitOffset: SELECT.EPC_BIT_OFFSET, bitCount: bytes.length * 8, bytes }],
    hasOneTag: true,
    isTarget: readEpc => readEpc === epc,
  };
};

const buildProductMask = sgtin => {
  const bits = sgtin.toBitString().slice(PRODUCT_START_BIT, PRODUCT_START_BIT + PRODUCT_BIT_COUNT);
  return {
    bitOffset: SELECT.EPC_BIT_OFFSET + PRODUCT_START_BIT,
    bitCount: PRODUCT_BIT_COUNT,
    bytes: Buffer.from(bits.match(/.{1,8}/g).map(byte => parseInt(byte.padEnd(8, '0'), 2))),
  };
};

/** @returns {Search} For every SGTIN-96 and SGTIN-198 of `gtin`. */
export const createProductSearch = gtin => ({
  key: `gtin:${gtin}`,
  masks: listSgtins(gtin).map(buildProductMask),
  hasOneTag: false,
  isTarget: epc => decodeGtin(epc) === gtin,
});

/** Remembers which of a reader's Select registers the searches of one connection have used. */
export class SelectUsage {
  #usedCount = 0;

  /** Returns the indexes that an earlier search may have left enabled, and `search` does not set. */
  listStaleIndexes({ masks }) {
    this.#usedCount = Math.max(this.#usedCount, masks.length);
    return Array.from({ length: this.#usedCount }, (_, index) => index).slice(masks.length);
  }
}
