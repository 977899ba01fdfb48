// Starts the dev server, then the browser preview. Ctrl-C stops both.
// Arguments go to the dev server: `npm run dev -- --host 0.0.0.0`.
import getPort from 'get-port';
import { createServer } from 'vite';

import { startDevServer } from './devServer.js';

const API_PORT = 8000;
const PREVIEW_PORT = 5173;

for (const port of [API_PORT, PREVIEW_PORT]) {
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    console.error(`Port ${port} is in use. Stop the program that holds it, then run this again.`);
    process.exit(1);
  }
}

// The dev server prints its own reason when it cannot start.
const server = await startDevServer({
  port: API_PORT,
  extraArguments: process.argv.slice(2),
}).catch(() => process.exit(1));
for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.once(event, server.stop);

const preview = await createServer({
  configFile: 'vite.config.mjs',
  clearScreen: false,
  // Vite's scan misses this import, and finding it later makes the first page load fail and reload.
  optimizeDeps: { include: ['react/jsx-runtime'] },
  server: { port: PREVIEW_PORT, proxy: { '/api/': { target: server.url } } },
});
await preview.listen();
console.log(`\n  Preview  http://127.0.0.1:${PREVIEW_PORT}\n  API      ${server.url}\n`);

const [exitCode] = await server.exitPromise;
await preview.close();
process.exit(exitCode ?? 0);
