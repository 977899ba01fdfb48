import { v4 as createUuid } from 'uuid';

import { encodeUtf8 } from '../domain/text';
import { getDocumentKey, PAGE_KEY_PREFIX } from './format';

export const MAX_PAGE_BYTES = 64 * 1024;

/**
 * @typedef {object} Page One stored value.
 * @property {string} key
 * @property {[collection: string, document: object][]} entries
 * @property {boolean} [isDamaged] Then `entries` are those that could be read.
 */

const getEntryKey = ([collection, document]) => getDocumentKey(collection, document.id);

/** Fills one part after another up to `MAX_PAGE_BYTES`. A larger entry is a part of its own. */
const splitEntries = entries => {
  const parts = [];
  let freeByteCount = 0;
  for (const entry of entries) {
    const text = JSON.stringify(entry);
    // A comma or the closing bracket follows each entry.
    const byteCount = encodeUtf8(text).length + 1;
    if (byteCount > freeByteCount) {
      parts.push({ entries: [], texts: [] });
      freeByteCount = MAX_PAGE_BYTES - '['.length;
    }
    parts.at(-1).entries.push(entry);
    parts.at(-1).texts.push(text);
    freeByteCount -= byteCount;
  }
  return parts;
};

/** Groups documents into pages, so that launch reads a few values rather than one per record. */
export class PageTable {
  #pagesByDocumentKey = new Map();
  #damagedPagesByKey = new Map();
  #lastPage = null;

  /** Records that storage now holds `page`. */
  addPage(page) {
    if (page.isDamaged) this.#damagedPagesByKey.set(page.key, page);
    else this.#damagedPagesByKey.delete(page.key);
    page.entries.forEach(entry => this.#pagesByDocumentKey.set(getEntryKey(entry), page));
    if (page.entries.length > 0) this.#lastPage = page;
    else if (page.key === this.#lastPage?.key) this.#lastPage = null;
  }

  removeDocument(documentKey) {
    this.#pagesByDocumentKey.delete(documentKey);
  }

  /**
   * Returns the pages to write for the changes of a transaction, each with its text. New documents
   * join the last page. The affected and the damaged pages are merged and split again, which can
   * empty some.
   *
   * @returns {{ page: Page, text: string }[]}
   */
  repackPages(changesByKey) {
    const findPage = documentKey => this.#pagesByDocumentKey.get(documentKey) ?? this.#lastPage;
    const affectedPages = [...changesByKey.keys()].map(findPage).filter(Boolean);
    const oldPages = [...new Set([...affectedPages, ...this.#damagedPagesByKey.values()])];
    const keptEntries = oldPages
      .flatMap(page => page.entries)
      .filter(entry => !changesByKey.has(getEntryKey(entry)));
    const changedEntries = [...changesByKey.values()]
      .filter(({ document }) => document)
      .map(({ collection, document }) => [collection, document]);

    const parts = splitEntries([...keptEntries, ...changedEntries]);
    return Array.from({ length: Math.max(parts.length, oldPages.length) }, (_, index) => {
      const { entries = [], texts = [] } = parts[index] ?? {};
      const key = oldPages[index]?.key ?? PAGE_KEY_PREFIX + createUuid();
      return { page: { key, entries }, text: `[${texts.join()}]` };
    });
  }
}
