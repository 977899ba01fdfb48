import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeRefusal, inspectBytes, inspectCells } from '../testing/inspectBytes';
import {
  CHOICE_OPTIONS,
  CHOICE_USAGE,
  parseChoices,
  printResult,
  printUsageError,
  readArgumentFile,
} from './inspection';

const USAGE = `Usage: npm run inspect:import -- [--cells] ${CHOICE_USAGE} FILE...`;

const inspectFiles = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { cells: { type: 'boolean' }, ...CHOICE_OPTIONS },
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const { mapping, tagEncoding } = parseChoices(values);
  const inspectContent = values.cells
    ? inspectCells
    : bytes => inspectBytes(bytes, mapping, tagEncoding);
  for (const filePath of filePaths) {
    const result = await readArgumentFile(filePath).then(inspectContent, describeRefusal);
    printResult({ file: path.basename(filePath), ...result });
  }
};

inspectFiles().catch(printUsageError);
