import { test as baseTest, expect } from '../support/fixtures';
import { RuntimeClient } from './RuntimeClient';

export const test = baseTest.extend({
  /** Launches a `RuntimeClient` on the test's account. `properties` are set before the launch. */
  launchPhone: async ({ server, account }, use) => {
    const phones = [];
    await use(async ({ credentials = account, ...properties } = {}) => {
      const phone = new RuntimeClient({ apiUrl: server.apiUrl, credentials });
      phones.push(Object.assign(phone, properties));
      await phone.launchApp();
      return phone;
    });
    await Promise.all(phones.map(phone => phone.stopApp()));
  },
});

export { expect };
