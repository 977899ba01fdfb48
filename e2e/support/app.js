/**
 * Playwright clicks faster than a person, so the app would take two clicks at one point for a
 * double tap. This dates each `click()` a second after the last, and leaves `dblclick()` as it is.
 */
const spaceClickTimestamps = () => {
  let offsetMs = 0;
  // The benchmarks' transpiler would wrap a named function in a helper that the page lacks.
  window.addEventListener(
    'click',
    event => {
      if (event.detail < 2) offsetMs += 1000;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
    },
    { capture: true }
  );
};

/** Opens the preview in a new context, with `credentials` in the stand-in keychain. */
export const openApp = async ({ browser, previewUrl, credentials, onError, contextOptions }) => {
  const { accountId, email, token } = credentials ?? {};
  const localStorage = credentials
    ? [{ name: 'credentials', value: JSON.stringify({ accountId, email, token }) }]
    : [];
  const context = await browser.newContext({
    ...contextOptions,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  await context.addInitScript(spaceClickTimestamps);

  const page = await context.newPage();
  page.on('pageerror', error => onError(error.stack));
  page.on('console', message => message.type() === 'error' && onError(message.text()));
  await page.goto(`${previewUrl}/?panel=off`);
  await page.getByRole('heading').first().waitFor();
  return page;
};

/** `scope` is a page or a locator. A string `name` must match exactly. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/** Ignores the text of covered screens, which stay in the document. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const getSheet = page => page.getByRole('dialog');

export const getToast = page => page.getByTestId('toast');

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Chooses in the open `OptionSheet`. */
export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Presses Back until the tab bar shows, then opens Home. */
export const returnHome = async page => {
  const homeTab = page.getByRole('tab', { name: 'Home', exact: true });
  const backButton = getButton(page, 'Back');
  await homeTab.or(backButton).waitFor();
  while (!(await homeTab.isVisible())) {
    await backButton.click();
    await homeTab.or(backButton).waitFor();
  }
  await homeTab.click();
};

/** Chooses `'en'` or `'my'` in Settings. The page must be on a tab, in English. */
export const chooseLanguage = async (page, language) => {
  await openTab(page, 'Settings');
  await openTab(page, language === 'my' ? 'မြန်မာ' : 'English');
};

/** Moves the clocks of this phone and of the server. */
export const advanceTime = (page, advanceMs) =>
  page.evaluate(durationMs => window.standIns.clock.advanceTime(durationMs), advanceMs);
