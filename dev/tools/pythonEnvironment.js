const { existsSync } = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Returns the interpreter of the server's virtual environment, or exits with the remedy. */
const getPythonPath = () => {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt"
    );
    process.exit(1);
  }
  return PYTHON_PATH;
};

module.exports = { SERVER_DIRECTORY, getPythonPath };
