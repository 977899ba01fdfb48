import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';

import { AppError } from '../domain/AppError';
import { encodeUtf8 } from '../domain/text';

// react-native-share's Android file provider exposes no other private directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The receiving app can read a file long after the share sheet has closed.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

// Base64 encoding blocks the JavaScript thread, so a large file is written in parts.
const WRITE_CHUNK_BYTES = 256 * 1024;

const deleteExpiredExports = async () => {
  for (const { path, mtime } of await readDir(EXPORT_DIRECTORY)) {
    if (Date.now() - mtime > EXPORT_RETENTION_MS) await unlink(path);
  }
};

const writeBytes = async (path, bytes) => {
  const encodeChunk = offset => toBase64(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES));
  await writeFile(path, encodeChunk(0), 'base64');
  for (let offset = WRITE_CHUNK_BYTES; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    await appendFile(path, encodeChunk(offset), 'base64');
  }
};

const toFileUrl = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Resolves to false if the share sheet was dismissed. Some Android targets report that too. */
const shareFile = async ({ fileName, mimeType, content }) => {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;

  try {
    await mkdir(EXPORT_DIRECTORY);
    await deleteExpiredExports();
    await writeBytes(path, bytes);
    const result = await Share.open({ url: toFileUrl(path), type: mimeType, failOnCancel: false });
    return result.success;
  } catch (cause) {
    throw new AppError('share_failed', `Sharing "${fileName}" failed: ${cause.message}`, { cause });
  }
};

/** Shares plain text, and resolves like `shareFile`. */
const shareText = async text => {
  try {
    const result = await Share.open({ message: text, failOnCancel: false });
    return result.success;
  } catch (cause) {
    throw new AppError('share_text_failed', `Sharing text failed: ${cause.message}`, { cause });
  }
};

export const share = { shareFile, shareText };
