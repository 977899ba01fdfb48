import { parseArgs } from 'node:util';

import { describeRefusal } from '../testing/inspectBytes';
import { inspectCheck } from '../testing/inspectCheck';
import {
  CHOICE_OPTIONS,
  CHOICE_USAGE,
  parseChoices,
  printResult,
  printUsageError,
  readArgumentFile,
} from './inspection';

const USAGE = `Usage: npm run inspect:check -- LIST READS ${CHOICE_USAGE} [--group GROUP] [--location LOCATION]`;

const inspectFiles = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      ...CHOICE_OPTIONS,
      group: { type: 'string' },
      location: { type: 'string' },
    },
  });
  if (filePaths.length !== 2) throw new Error(USAGE);

  const { group = null, location = null } = values;
  const options = { filter: { group, location }, ...parseChoices(values) };
  const inspectContents = ([listBytes, readsBytes]) =>
    inspectCheck(listBytes, new TextDecoder().decode(readsBytes), options);
  printResult(
    await Promise.all(filePaths.map(readArgumentFile)).then(inspectContents, describeRefusal)
  );
};

inspectFiles().catch(printUsageError);
