import { readFileSync } from 'node:fs';

import {
  getField,
  openDeleteAccountPage,
  readMailedCode,
  resetPasswordByApi,
  saveNewPasswordWithLostResponse,
  submitAccountDeletion,
  submitResetCode,
  submitSignIn,
  submitSignUp,
} from '../support/accounts';
import { advanceTime, getHeading, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen, captureWithText } from './captureScreen';

const HOUR_MS = 3600000;

const SYSTEM_FONT_PATHS = {
  Inter: 'assets/fonts/Inter-Regular.ttf',
  'Noto Sans Myanmar':
    'node_modules/@expo-google-fonts/noto-sans-myanmar/400Regular/NotoSansMyanmar_400Regular.ttf',
};

// The web page uses the visitor's system fonts, which a CI machine lacks.
const addSystemFonts = async page => {
  for (const [family, fontPath] of Object.entries(SYSTEM_FONT_PATHS)) {
    await page.evaluate(
      ([name, base64]) => {
        const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
        document.fonts.add(new FontFace(name, bytes));
      },
      [family, readFileSync(fontPath, 'base64')]
    );
  }
};

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('Sign in', async ({ page }) => {
    await captureScreen(page, 'sign-in-empty');

    await submitSignIn(page, { email: 'shop@example.com', password: 'wrong password' });
    await captureWithText(page, "don't match", 'sign-in-error');

    await page.context().setOffline(true);
    await pressButton(page, 'Sign in');
    await captureWithText(page, 'No connection', 'sign-in-offline');
  });

  test('Sign in after a restore that lost the account', async ({ page, server, account }) => {
    await server.devApi.post('/backup');
    await submitSignUp(page, `new-${account.email}`);
    await getHeading(page, 'Import your first stock list').waitFor();
    await server.devApi.post('/restore');
    await page.reload();
    await captureWithText(page, 'Create your account again', 'sign-in-lost');
  });

  test('Sign up', async ({ page, account }) => {
    await pressButton(page, 'Create account');
    await captureWithText(page, 'One account per shop', 'sign-up-empty');

    await getField(page, 'E-mail').fill('shop@example');
    await getField(page, 'Password').fill('short');
    await pressButton(page, 'Create account');
    await captureWithText(page, 'Use at least', 'sign-up-invalid');

    await getField(page, 'E-mail').fill(account.email);
    await getField(page, 'Password').fill('a new password');
    await pressButton(page, 'Create account');
    await captureWithText(page, 'already has an account', 'sign-up-taken');
  });

  test('Reset password', async ({ page, server, account }) => {
    await getField(page, 'E-mail').fill(account.email);
    await pressButton(page, 'Forgot password?');
    await captureWithText(page, 'Step 1 of 3', 'reset-password-request');

    await pressButton(page, 'Send code');
    await captureWithText(page, 'Step 2 of 3', 'reset-password-code');

    await submitResetCode(page, '12345678');
    await captureWithText(page, 'That code is wrong', 'reset-password-wrong-code');

    await submitResetCode(page, await readMailedCode(server));
    await captureWithText(page, 'Step 3 of 3', 'reset-password-new');

    await advanceTime(page, HOUR_MS);
    await getField(page, 'New password').fill('a new password');
    await pressButton(page, 'Save and sign in');
    await captureWithText(page, 'Your code has expired', 'reset-password-expired');
  });

  test('Reset password after a lost response', async ({ page, server, account }) => {
    await getField(page, 'E-mail').fill(account.email);
    await pressButton(page, 'Forgot password?');
    await pressButton(page, 'Send code');
    await submitResetCode(page, await readMailedCode(server));
    await saveNewPasswordWithLostResponse(page, server, 'a new password');

    await getField(page, 'New password').fill('another password');
    await pressButton(page, 'Save and sign in');
    await captureWithText(page, 'An earlier try', 'reset-password-unconfirmed');
  });
});

test('Sign in after a revoked token', async ({ page, server, account }) => {
  await resetPasswordByApi(server, account);
  await captureWithText(page, 'You were signed out', 'sign-in-expired');
});

test('Delete account', async ({ page, account }) => {
  await openDeleteAccountPage(page);
  await captureScreen(page, 'delete-account-summary');

  await submitAccountDeletion(page, 'wrong password');
  await captureWithText(page, 'That password is wrong', 'delete-account-error');

  await getField(page, 'Password').fill(account.password);
  await pressButton(page, 'Delete permanently');
  await captureWithText(page, 'Your account was deleted', 'sign-in-deleted');
});

test('Web page for account deletion', async ({ page, server }) => {
  for (const variant of process.env.SCREENSHOT_VARIANTS.split(',')) {
    const [colorScheme, language] = variant.split('.');
    await page.emulateMedia({ colorScheme });
    await page.goto(`${server.apiUrl}/delete-account?language=${language}`);
    await addSystemFonts(page);
    await page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/delete-account-web.${variant}.png`,
    });
  }
});
