import { AppError } from '../domain/AppError';
import { parseValue } from './accountStorage';
import { CHUNK_KEY_PREFIX, FORMAT_VERSION_KEY, PAGE_KEY_PREFIX, UNSYNCED_WORK_KEY } from './format';

// Matches where a `[collection, document]` entry starts. JSON escapes the quotes inside a text.
const ENTRY_START_PATTERN = /(?=\["\w+",\{")/;

/** Returns the entries that are still whole. The character after each is a comma or a bracket. */
const recoverEntries = text =>
  text
    .split(ENTRY_START_PATTERN)
    .map(part => parseValue(part) ?? parseValue(part.slice(0, -1)))
    .filter(entry => entry?.[1]?.id);

const parsePage = (key, text) => {
  const entries = parseValue(text ?? '[]');
  return Array.isArray(entries)
    ? { key, entries }
    : { key, entries: recoverEntries(text), isDamaged: true };
};

/**
 * Reads what launch needs. Storage without data counts as being in `latestFormatVersion`.
 *
 * @returns {Promise<{
 *   formatVersion: number, pages: import('./PageTable').Page[], chunkKeys: string[], isDamaged: boolean
 * }>}
 */
export const readPages = async (accountStorage, latestFormatVersion) => {
  const [versionText] = await accountStorage.readTexts([FORMAT_VERSION_KEY]);
  const storedVersion = parseValue(versionText);
  if (storedVersion > latestFormatVersion) {
    const message = `formatVersion must be at most ${latestFormatVersion}, found ${storedVersion}`;
    throw new AppError('storage_format_unsupported', message);
  }

  const keys = await accountStorage.listKeys();
  const pageKeys = keys.filter(key => key.startsWith(PAGE_KEY_PREFIX));
  const texts = await accountStorage.readTexts(pageKeys);
  const pages = pageKeys.map((key, index) => parsePage(key, texts[index]));
  const isVersionDamaged = storedVersion === undefined;
  // Only format 1 lacks that key.
  const isFormat1 = isVersionDamaged && !keys.includes(UNSYNCED_WORK_KEY);

  return {
    formatVersion: isFormat1 ? 1 : (storedVersion ?? latestFormatVersion),
    pages,
    chunkKeys: keys.filter(key => key.startsWith(CHUNK_KEY_PREFIX)),
    isDamaged: isVersionDamaged || pages.some(page => page.isDamaged),
  };
};
