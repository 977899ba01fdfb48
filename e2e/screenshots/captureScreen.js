import path from 'node:path';

import axe from 'axe-core';

import { getText } from '../support/app';
import { expect } from '../support/fixtures';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa'],
  resultTypes: ['violations'],
  // A phone scrolls by touch, so its scroll views need no keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

// The app follows the phone's colour scheme and language until the user chooses otherwise.
const applyVariant = async (page, variant) => {
  const [colorScheme, language] = variant.split('.');
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    async ({ deviceLanguage, fontScale }) => {
      const waitForFrame = () =>
        new Promise(resolve => {
          requestAnimationFrame(() => setTimeout(resolve));
        });
      window.standIns.locale.setLanguage(deviceLanguage);
      await Promise.all([...document.fonts].map(font => font.load()));
      await waitForFrame();
      window.standIns.textSize.setFontScale(fontScale);
      await waitForFrame();
      await waitForFrame();
    },
    { deviceLanguage: language, fontScale: Number(process.env.SCREENSHOT_FONT_SCALE) }
  );
};

const findAccessibilityViolations = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async options => (await window.axe.run('#app', options)).violations,
    AXE_OPTIONS
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`)
  );
};

/**
 * Writes `<name>.<scheme>.<language>.png` for each variant, and checks the screen's accessibility.
 * The page is in light English again afterwards.
 */
export const captureScreen = async (page, name, { hasToast = false } = {}) => {
  for (const variant of process.env.SCREENSHOT_VARIANTS.split(',')) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.${variant}.png`),
      style: hasToast ? undefined : '[data-testid="toast"] { visibility: hidden; }',
    });
  }
  await applyVariant(page, 'light.en');
  expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
};

/** Waits until the screen shows `text`, then captures it. */
export const captureWithText = async (page, text, name) => {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name);
};
