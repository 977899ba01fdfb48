import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeRefusal, inspectBytes, inspectCells } from '../testing/inspectBytes';
import {
  MAP_OPTION,
  parseMapping,
  printResult,
  printUsageError,
  readArgumentFile,
} from './inspection';

const USAGE = 'Usage: npm run inspect:import -- [--cells] [--map field=header]... FILE...';

const inspectFiles = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { cells: { type: 'boolean' }, map: MAP_OPTION },
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const mapping = parseMapping(values.map);
  const inspectContent = values.cells ? inspectCells : bytes => inspectBytes(bytes, mapping);
  for (const filePath of filePaths) {
    const result = await readArgumentFile(filePath).then(inspectContent, describeRefusal);
    printResult({ file: path.basename(filePath), ...result });
  }
};

inspectFiles().catch(printUsageError);
