const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the installed Chromium, or exits with the remedy. */
const getChromiumLaunchOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
};

module.exports = { getChromiumLaunchOptions };
