const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./dev/tools/chromium');

module.exports = defineConfig({
  testDir: './e2e',
  testMatch: '**/*.spec.js',
  globalSetup: require.resolve('./e2e/support/buildPreview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Yangon',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
