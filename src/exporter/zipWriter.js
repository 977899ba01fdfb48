import { Buffer } from 'buffer';
import { Zip, ZipDeflate } from 'fflate';

import { encodeUtf8 } from '../domain/text';

// Level 1 already shrinks worksheet XML about sixfold, and higher levels are much slower.
const DEFLATE_OPTIONS = { level: 1 };
// A constant local time makes the bytes of an archive depend on its content alone.
const ENTRY_TIME = '2000-01-01T00:00';

/** Returns a writer that compresses text as it arrives, so that only the archive is in memory. */
export const createZipWriter = () => {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  return {
    openEntry: path => {
      const entry = new ZipDeflate(path, DEFLATE_OPTIONS);
      entry.mtime = ENTRY_TIME;
      zip.add(entry);
      return {
        write: text => entry.push(encodeUtf8(text)),
        end: text => entry.push(encodeUtf8(text), true),
      };
    },
    closeArchive: () => {
      zip.end();
      return Buffer.concat(chunks);
    },
  };
};
