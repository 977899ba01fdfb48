import { v4 as createUuid } from 'uuid';

import { splitByBytes } from './chunks';
import { getDocumentKey, PAGE_KEY_PREFIX } from './format';

export const MAX_PAGE_BYTES = 64 * 1024;

/**
 * @typedef {object} Page One stored value.
 * @property {string} key
 * @property {[collection: string, document: object][]} entries
 * @property {boolean} [isDamaged] Then `entries` are those that could be read.
 */

const getEntryKey = ([collection, document]) => getDocumentKey(collection, document.id);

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

    const parts = splitByBytes([...keptEntries, ...changedEntries], MAX_PAGE_BYTES);
    return Array.from({ length: Math.max(parts.length, oldPages.length) }, (_, index) => {
      const { elements, text } = parts[index] ?? { elements: [], text: '[]' };
      const key = oldPages[index]?.key ?? PAGE_KEY_PREFIX + createUuid();
      return { page: { key, entries: elements }, text };
    });
  }
}
