import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createUplinkDecoder, READER_MODELS } from '../../src/bluetooth';

// A capture has one `<milliseconds> <TX|RX> <hex>` line per write or notification.
const RX_LINE_PATTERN = /^\d+ RX ([0-9A-F]+)\s*$/gim;

const exitWithError = message => {
  console.error(message);
  process.exit(2);
};

const [modelId, fileName] = process.argv.slice(2);
const modelIds = Object.keys(READER_MODELS);
if (!modelIds.includes(modelId) || !fileName) {
  exitWithError(`Usage: npm run inspect:capture -- <${modelIds.join('|')}> FILE`);
}

// npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
if (!existsSync(filePath)) exitWithError(`FILE ${filePath} does not exist`);

const rxLines = [...readFileSync(filePath, 'utf8').matchAll(RX_LINE_PATTERN)];
if (rxLines.length === 0) exitWithError(`FILE ${filePath} has no "<milliseconds> RX <hex>" line`);

const decoder = createUplinkDecoder(READER_MODELS[modelId], {
  onTag: read => console.log(JSON.stringify(read)),
  onMessage: () => {},
});
for (const [, hex] of rxLines) decoder.pushNotification(Buffer.from(hex, 'hex').toString('base64'));
decoder.flush();
decoder.stop();
