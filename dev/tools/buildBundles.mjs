// Builds the Android and iOS release bundles as Gradle and Xcode do, to check them without an SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { SETTING_NAMES } from '../../buildSettings.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HOST = `${process.platform}-${process.arch}`;

// hermes-compiler has no binary for Linux on Arm.
const HERMESC_PATHS_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

// These bundles never ship, so they get a reserved address and do not depend on .env.
const SETTINGS = Object.fromEntries(SETTING_NAMES.map(name => [name, 'https://tallywave.invalid']));

const resolvePackageFile = (packageName, ...segments) => {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
};

const runCommand = (executable, args) =>
  execFileSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...SETTINGS },
    stdio: 'inherit',
  });

const writeBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);

const assertNoDevModules = bundlePath => {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter(source => source.startsWith(path.join(ROOT_DIRECTORY, 'dev/')));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/:\n${devSources.join('\n')}`);
  }
};

const compileBundle = (bundlePath, bytecodePath) => {
  const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_PATHS_BY_HOST[HOST]);
  // -w hides the warnings about globals that React Native defines at run time.
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${sizeMb} MB of Hermes bytecode`);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  writeBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  if (HOST in HERMESC_PATHS_BY_HOST) compileBundle(bundlePath, bytecodePath);
  else console.warn(`hermesc has no binary for ${HOST}, so ${platform}.bundle is not compiled.`);
}
