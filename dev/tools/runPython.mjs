// Runs the server's Python interpreter in server/ with this script's arguments.
import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY, getPythonPath } from './pythonEnvironment.js';

const { status } = spawnSync(getPythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
