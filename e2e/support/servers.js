import axios from 'axios';
import getPort from 'get-port';

import { startDevServer } from '../../dev/tools/devServer';

/** Starts a dev server with a database of its own, and serves the built preview in front of it. */
export const startServers = async () => {
  const { preview } = await import('vite');
  const devServer = await startDevServer({
    port: await getPort({ host: '127.0.0.1' }),
    extraArguments: ['--temporary-database'],
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const previewServer = await preview({
    configFile: 'vite.config.mjs',
    logLevel: 'silent',
    server: { proxy: { '/api/': { target: devServer.url } } },
    preview: { port: 0 },
  });

  return {
    apiUrl: devServer.url,
    previewUrl: `http://127.0.0.1:${previewServer.httpServer.address().port}`,
    devApi: axios.create({
      baseURL: `${devServer.url}/dev`,
      proxy: false,
      headers: { Connection: 'close' },
    }),
    stop: async () => {
      await previewServer.close();
      await devServer.stop();
    },
  };
};
