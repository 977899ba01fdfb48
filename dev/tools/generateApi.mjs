// Writes server/openapi.json from the server's routes, and the app's API types from that file.
// With --check, writes nothing and fails if either is out of date.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { SERVER_DIRECTORY, getPythonPath } from './pythonEnvironment.js';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(SERVER_DIRECTORY, '../src/api/schema.d.ts');
const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openApiText = execFileSync(getPythonPath(), ['-m', 'dev.print_openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const typeNodes = await generateTypes(JSON.parse(openApiText), {
  defaultNonNullable: false,
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const typesText = await format(TYPES_HEADER + astToString(typeNodes), {
  ...(await resolveConfig(TYPES_PATH)),
  filepath: TYPES_PATH,
});

Object.entries({ [OPENAPI_PATH]: openApiText, [TYPES_PATH]: typesText }).forEach(
  ([filePath, expectedText]) => {
    if (!options.check) {
      writeFileSync(filePath, expectedText);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== expectedText) {
      console.error(`${path.relative('.', filePath)} is out of date. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
);
