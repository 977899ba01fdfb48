import { decodeXML, escapeUTF8 } from 'entities';

import { checkElementLength } from '../sizeLimits';

// Without a JIT compiler, an XML parser takes as long for a worksheet as inflating it does. This
// module matches the few elements that hold values, and skips all other markup.

const ATTRIBUTES = `(?:\\s+[^\\s=/<>]+\\s*=\\s*(?:"[^"<]*"|'[^'<]*'))*`;
const TAG_PREFIX_PATTERN = /(<\/?)[\w.-]+:/g;
// On Hermes, each match of the shorter `[^]*?` scans to the end of the input.
const CDATA_OR_COMMENT_PATTERN =
  /<!\[CDATA\[([^\]]*(?:\](?!\]>)[^\]]*)*)(\]\]>)?|<!--[^-]*(?:-(?!->)[^-]*)*(-->)?/g;
const OPEN_SECTION_PATTERN = /<!(?:\[CDATA\[|--)|$/;

/** Turns closed CDATA sections into escaped text and removes comments, so that `<` starts a tag. */
export const removeSections = xml =>
  xml.replace(CDATA_OR_COMMENT_PATTERN, (section, text, cdataEnd, commentEnd) =>
    cdataEnd || commentEnd ? escapeUTF8(text ?? '') : section
  );

export const decodeEntities = xml => (xml.includes('&') ? decodeXML(xml) : xml);

/** Returns a function that finds the attribute `name`, with any prefix, in a start tag. */
export const createAttributeReader = name => {
  const pattern = new RegExp(`\\s(?:[\\w.-]+:)?${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
  return attributes => {
    const match = pattern.exec(attributes);
    return match ? decodeEntities(match[1] ?? match[2]) : undefined;
  };
};

/** Scans a document as its text arrives. It removes the namespace prefixes of elements. */
export class XmlScanner {
  #handlers;
  #contentName;
  #startTagPattern;
  #pendingXml = '';

  /**
   * @param {Object<string, (attributes: string, content: string) => void>} handlers By element name.
   * @param {string} [contentName] The element whose handler also receives its unparsed content.
   */
  constructor(handlers, contentName) {
    this.#handlers = handlers;
    this.#contentName = contentName;
    const names = Object.keys(handlers).join('|');
    this.#startTagPattern = new RegExp(`<(${names})(${ATTRIBUTES})\\s*(/?)>`, 'g');
  }

  write(text) {
    let xml = this.#pendingXml + text;
    let openSection = '';
    if (xml.includes('<!')) {
      xml = removeSections(xml);
      const sectionOffset = xml.search(OPEN_SECTION_PATTERN);
      openSection = xml.slice(sectionOffset);
      xml = xml.slice(0, sectionOffset);
    }
    if (xml.includes(':')) xml = xml.replace(TAG_PREFIX_PATTERN, '$1');
    this.#pendingXml = xml.slice(this.#scanElements(xml)) + openSection;
    checkElementLength(this.#pendingXml.length);
  }

  /** Tells whether the last tag so far ends the element `name`. */
  isAtEndOf(name) {
    return new RegExp(`^(?:</${name}\\s*|<${name}${ATTRIBUTES}\\s*/)>`).test(this.#pendingXml);
  }

  /** Returns the offset of the first tag or element that can be incomplete. */
  #scanElements(xml) {
    const pattern = this.#startTagPattern;
    const endTag = `</${this.#contentName}`;
    let offset = 0;
    pattern.lastIndex = 0;
    for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
      const name = match[1];
      const hasContent = name === this.#contentName && !match[3];
      offset = hasContent ? xml.indexOf(endTag, pattern.lastIndex) : pattern.lastIndex;
      if (offset === -1) return match.index;
      this.#handlers[name](match[2], xml.slice(pattern.lastIndex, offset));
      pattern.lastIndex = offset;
    }
    return Math.max(offset, xml.lastIndexOf('<'));
  }
}
