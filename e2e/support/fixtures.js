import { test as baseTest, expect } from '@playwright/test';

import { openApp } from './app';
import { startServers } from './servers';

// Chromium logs every refused or failed request as an error, and many tests cause them on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  isSignedIn: [true, { option: true }],
  isSubscribed: [true, { option: true }],

  // Each worker has its own server, so a test may move the clock or fail routes.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const servers = await startServers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: 120000 },
  ],

  /** A new account: `{ accountId, email, password, token }`. */
  account: async ({ server, isSubscribed }, use) => {
    await server.devApi.post('/reset');
    await use((await server.devApi.post('/accounts', { isSubscribed })).data);
  },

  /** Opens the app in a browser context of its own. A console error on any phone fails the test. */
  openPhone: async ({ browser, server, account, isSignedIn }, use) => {
    const contexts = [];
    const errors = [];

    await use(async ({ credentials = isSignedIn ? account : null } = {}) => {
      const page = await openApp({
        browser,
        previewUrl: server.previewUrl,
        credentials,
        onError: text => errors.push(text),
      });
      contexts.push(page.context());
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors.filter(text => !NETWORK_LOG_PATTERN.test(text))).toEqual([]);
  },

  /** The first phone, on Home (or on Sign in, with `isSignedIn: false`). */
  page: async ({ openPhone }, use) => {
    await use(await openPhone());
  },
});

export { expect };
