const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const width = Number(process.env.SCREENSHOT_WIDTH);

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenario.js',
  outputDir: '../../test-results',
  timeout: 600000,
  use: {
    viewport: { width, height: width < 360 ? 640 : 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE),
  },
});
