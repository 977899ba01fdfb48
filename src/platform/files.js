import {
  CachesDirectoryPath,
  copyFile,
  exists,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, pick, releaseSecureAccess, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';

const PICKER_TYPES = [
  types.csv,
  types.xls,
  types.xlsx,
  // Android's document providers give CSV files many types, and disable any that is not listed.
  ...Platform.select({
    android: ['text/*', 'application/csv', 'application/octet-stream'],
    ios: ['public.text'],
  }),
];

const createUnreadableError = (message, cause) =>
  new AppError('file_unreadable', `${message}: ${cause.message}`, { cause });

/**
 * Returns the result of `readPath(path)` on a new copy of `source`. Of react-native-fs's calls,
 * only `copyFile` accepts both Android's `content://` and iOS's `bookmark://` sources.
 */
const readTemporaryCopy = async (source, readPath) => {
  const path = `${CachesDirectoryPath}/import-${createUuid()}`;
  try {
    await copyFile(source, path);
    return await readPath(path);
  } finally {
    if (await exists(path)) await unlink(path);
  }
};

const createPickedFile = async ({ name, size, source, reference }) => ({
  name,
  size: size ?? (await readTemporaryCopy(source, stat)).size,
  reference,
  readBytes: async () => {
    try {
      return fromBase64(await readTemporaryCopy(source, path => readFile(path, 'base64')));
    } catch (error) {
      throw createUnreadableError(`Reading "${name}" failed`, error);
    }
  },
});

/** Returns the location of a picked document, in the form that `copyFile` accepts. */
const getSource = ({ uri, bookmark }) => {
  if (Platform.OS === 'android') return uri;
  return bookmark ? `bookmark://${bookmark}` : decodeURIComponent(uri);
};

const pickFile = async () => {
  try {
    // `open` mode grants access to the original, where `import` mode would return a copy.
    const [result] = await pick({ type: PICKER_TYPES, mode: 'open', requestLongTermAccess: true });
    // An iOS bookmark carries its own access, which `copyFile` starts and stops.
    if (result.bookmark) await releaseSecureAccess([result.uri]);

    const name = result.name ?? decodeURIComponent(result.uri).split('/').at(-1);
    const source = getSource(result);
    const reference = result.bookmark ? { name, source } : null;
    return await createPickedFile({ name, size: result.size, source, reference });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw createUnreadableError('Picking a file failed', error);
  }
};

/** Resolves to null if the original was deleted, is offline or is no longer accessible. */
const reopenFile = reference => createPickedFile({ ...reference, reference }).catch(() => null);

export const files = { pickFile, reopenFile };
