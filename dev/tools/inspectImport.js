import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ITEM_FIELDS, listFieldNames } from '../../src/domain/fields';
import { inspectBytes, inspectCells } from '../testing/inspectBytes';

const USAGE = 'Usage: npm run inspect:import -- [--cells] [--map field=header]... FILE...';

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

const inspectFile = (filePath, inspectContent) =>
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).then(
    content => inspectContent(new Uint8Array(content)),
    error => ({ error: 'file_unreadable', message: error.message })
  );

const inspectFiles = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { cells: { type: 'boolean' }, map: { type: 'string', multiple: true, default: [] } },
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const mapping = Object.fromEntries(values.map.map(parseMappingEntry));
  const inspectContent = values.cells ? inspectCells : bytes => inspectBytes(bytes, mapping);
  for (const filePath of filePaths) {
    const result = await inspectFile(filePath, inspectContent);
    console.log(JSON.stringify({ file: path.basename(filePath), ...result }));
    if (result.error) process.exitCode = 1;
  }
};

inspectFiles().catch(error => {
  console.error(error.message);
  process.exitCode = 2;
});
