import { parseArgs } from 'node:util';

import { TAG_ENCODING } from '../../src/domain/tagEncoding';
import { describeRefusal } from '../testing/inspectBytes';
import { inspectCheck } from '../testing/inspectCheck';
import {
  MAP_OPTION,
  parseMapping,
  printResult,
  printUsageError,
  readArgumentFile,
} from './inspection';

const TAG_ENCODINGS = Object.values(TAG_ENCODING);
const USAGE =
  'Usage: npm run inspect:check -- LIST READS [--map field=header]... ' +
  `[--tag-encoding ${TAG_ENCODINGS.join('|')}] [--group GROUP] [--location LOCATION]`;

const inspectFiles = async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      map: MAP_OPTION,
      'tag-encoding': { type: 'string' },
      group: { type: 'string' },
      location: { type: 'string' },
    },
  });
  const { map, 'tag-encoding': tagEncoding, group = null, location = null } = values;
  const isEncodingValid = tagEncoding === undefined || TAG_ENCODINGS.includes(tagEncoding);
  if (filePaths.length !== 2 || !isEncodingValid) throw new Error(USAGE);

  const options = { filter: { group, location }, mapping: parseMapping(map), tagEncoding };
  const inspectContents = ([listBytes, readsBytes]) =>
    inspectCheck(listBytes, new TextDecoder().decode(readsBytes), options);
  printResult(
    await Promise.all(filePaths.map(readArgumentFile)).then(inspectContents, describeRefusal)
  );
};

inspectFiles().catch(printUsageError);
