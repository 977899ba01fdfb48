import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeCompactReports } from '../reader/cs108Interpreter';
import { encodeUplinkFrame, formatHex, splitIntoChunks } from '../reader/encoding';
import { buildEpc } from '../testing/builders';

const inspectCapture = (modelId, lines) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'capture-'));
  const filePath = path.join(directory, 'capture.txt');
  writeFileSync(filePath, lines.join('\r\n'));
  const nodeArguments = [
    '--require',
    'tsx/cjs',
    require.resolve('./inspectCapture'),
    modelId,
    filePath,
  ];
  const result = spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
};

it('prints one JSON line per read in the RX lines', () => {
  const reads = [1, 2].map(index => ({ epc: buildEpc(index), rssi: -52.79 }));
  const frame = encodeUplinkFrame(0x8100, encodeCompactReports(reads)[0]);
  const rxLines = splitIntoChunks(frame, 20).map(
    (bytes, index) => `${index} RX ${formatHex(bytes)}`
  );

  const { stdout } = inspectCapture('cs108', ['# Comment', `0 TX ${formatHex(frame)}`, ...rxLines]);

  expect(stdout).toBe(reads.map(read => `${JSON.stringify(read)}\n`).join(''));
});

it.each([
  ['an unknown model', 'cs999', 'Usage:'],
  ['a file without RX lines', 'cs108', 'has no "<milliseconds> RX <hex>" line'],
])('refuses %s', (_, modelId, expectedMessage) => {
  expect(inspectCapture(modelId, ['EPC,SKU'])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(expectedMessage),
  });
});
