import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { createYieldFunction } from '../../tasks';
import { createAttributeReader, XmlScanner } from './xmlScanner';
import { expandZipEntry, listZipEntries } from './zipArchive';

const SCAN_CHUNK_BYTES = 64 * 1024;
// Each yield waits for a timer, and only Cancel can be pressed while a file is read.
const TIME_SLICE_MS = 80;

const [readId, readType, readTarget] = ['Id', 'Type', 'Target'].map(createAttributeReader);

/** Part names ignore letter case, and some writers separate their segments with backslashes. */
const resolvePartName = (target, sourceName = '') => {
  const segments = /^[/\\]/.test(target) ? [] : sourceName.split('/').slice(0, -1);
  for (const segment of target.toLowerCase().split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment && segment !== '.') segments.push(segment.replaceAll('%20', ' '));
  }
  return segments.join('/');
};

/** The parts of an XLSX file (ECMA-376, part 2). A part is a `ZipEntry`. */
export class XlsxPackage {
  #partsByName;
  #budget;
  #yieldIfDue;
  #totalByteCount = 0;
  #readByteCount = 0;

  /** @param {import('../sizeLimits').SizeBudget} budget */
  constructor(bytes, budget, options) {
    const parts = listZipEntries(bytes).map(part => ({
      ...part,
      name: resolvePartName(part.name),
    }));
    this.#partsByName = new Map(parts.map(part => [part.name, part]));
    this.#budget = budget;
    this.#yieldIfDue = createYieldFunction(options, TIME_SLICE_MS);
    for (const { name, size } of parts) this.#totalByteCount += name.endsWith('.xml') ? size : 0;
  }

  /**
   * Resolves to the relationships of a part, or of the package itself.
   *
   * @returns {Promise<{ id: string, type: string, part?: object }[]>} `type` is the last segment.
   */
  async listRelationships(sourceName = '') {
    const part = this.#partsByName.get(sourceName.replace(/[^/]*$/, '_rels/$&.rels'));
    const relationships = [];
    const addRelationship = attributes =>
      relationships.push({
        id: readId(attributes),
        type: readType(attributes).split('/').at(-1),
        part: this.#partsByName.get(resolvePartName(readTarget(attributes), sourceName)),
      });
    if (part) await this.scanPart(part, 'Relationships', { Relationship: addRelationship });
    return relationships;
  }

  /** Streams a part with the root element `rootName` through an `XmlScanner`. */
  async scanPart(part, rootName, handlers, contentName) {
    if (!part) throw new RangeError(`The package lacks a ${rootName} part that it references`);
    this.#budget.addBytes(part.size);
    const scanner = new XmlScanner(handlers, contentName);
    let decoder;
    for (const chunk of expandZipEntry(part)) {
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8', { fatal: true });
      for (let offset = 0; offset < chunk.length; offset += SCAN_CHUNK_BYTES) {
        const bytes = chunk.subarray(offset, offset + SCAN_CHUNK_BYTES);
        scanner.write(decoder.decode(bytes, { stream: true }));
        this.#readByteCount += bytes.length;
        await this.#yieldIfDue(Math.min(this.#readByteCount / this.#totalByteCount, 1));
      }
    }
    if (!scanner.isAtEndOf(rootName)) {
      throw new RangeError(`${part.name} does not end with a ${rootName} element`);
    }
  }
}
