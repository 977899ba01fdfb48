import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '../../src/domain/AppError';
import { ITEM_FIELDS, listFieldNames } from '../../src/domain/fields';
import { TAG_ENCODING } from '../../src/domain/tagEncoding';

const TAG_ENCODINGS = Object.values(TAG_ENCODING);

const parseMappingEntry = entry => {
  const [, field, header] = entry.match(/^(\w+)=(.+)$/s) ?? [];
  const fieldNames = listFieldNames(ITEM_FIELDS);
  if (!fieldNames.includes(field)) {
    throw new Error(
      `--map needs field=header with one of ${fieldNames.join(', ')}, received ${entry}`
    );
  }
  return [field, header];
};

export const CHOICE_OPTIONS = {
  map: { type: 'string', multiple: true, default: [] },
  'tag-encoding': { type: 'string' },
};

export const CHOICE_USAGE = `[--map field=header]... [--tag-encoding ${TAG_ENCODINGS.join('|')}]`;

/** Returns the `ImportChoices` that the parsed `CHOICE_OPTIONS` give. */
export const parseChoices = ({ map, 'tag-encoding': tagEncoding }) => {
  if (tagEncoding !== undefined && !TAG_ENCODINGS.includes(tagEncoding)) {
    throw new Error(
      `--tag-encoding must be one of ${TAG_ENCODINGS.join(', ')}, received ${tagEncoding}`
    );
  }
  return { mapping: Object.fromEntries(map.map(parseMappingEntry)), tagEncoding };
};

export const readArgumentFile = filePath =>
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).then(
    content => new Uint8Array(content),
    error => Promise.reject(new AppError('file_unreadable', error.message))
  );

/** Prints one line of JSON. A refusal sets the exit code 1. */
export const printResult = result => {
  console.log(JSON.stringify(result));
  if (result.error) process.exitCode = 1;
};

export const printUsageError = error => {
  console.error(error.message);
  process.exitCode = 2;
};
