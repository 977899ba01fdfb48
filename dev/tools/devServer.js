const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { setTimeout: waitForTimeout } = require('node:timers/promises');

const { SERVER_DIRECTORY, getPythonPath } = require('./pythonEnvironment');

const POLL_INTERVAL_MS = 150;

const isHealthy = url =>
  fetch(`${url}/health`).then(
    response => response.ok,
    () => false
  );

/**
 * Starts a server on loopback, and resolves once it answers. Rejects if it exits first.
 * `entryArguments` tell Python what to run.
 */
const startDevServer = async ({
  port,
  entryArguments = ['-m', 'dev'],
  extraArguments = [],
  stdio = 'inherit',
}) => {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    getPythonPath(),
    [...entryArguments, '--port', String(port), ...extraArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio,
    }
  );
  const exitPromise = once(child, 'exit');

  while (!(await isHealthy(url))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`The dev server exited with status ${exitStatus}`);
    await waitForTimeout(POLL_INTERVAL_MS);
  }

  const stopServer = async () => {
    child.kill();
    await exitPromise;
  };
  return { url, exitPromise, stop: stopServer };
};

module.exports = { startDevServer };
