// npm run screenshots -- DIRECTORY [SCENARIO_FILE…] [--grep TITLE] [--variants light.en,dark.my]
//                        [--width 320] [--font-scale 1.3] [--scale 2] [--workers 1]
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    grep: { type: 'string', default: '.' },
    variants: { type: 'string', default: 'light.en,dark.en,dark.my,light.my' },
    width: { type: 'string', default: '390' },
    'font-scale': { type: 'string', default: '1' },
    scale: { type: 'string', default: '1' },
    workers: { type: 'string', default: '2' },
  },
});

const [outputDirectory, ...scenarioFiles] = positionals;
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  [
    'test',
    '--config=e2e/screenshots/playwright.config.js',
    `--grep=${options.grep}`,
    `--workers=${options.workers}`,
    ...scenarioFiles,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
      SCREENSHOT_VARIANTS: options.variants,
      SCREENSHOT_WIDTH: options.width,
      SCREENSHOT_FONT_SCALE: options['font-scale'],
      SCREENSHOT_SCALE: options.scale,
    },
  }
);
process.exit(status ?? 1);
