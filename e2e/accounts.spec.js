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
} from './support/accounts';
import { advanceTime, getHeading, getText, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { expectCounts, expectReading, reportTags, startScanning } from './support/scanning';

const HOUR_MS = 3600000;
const SIXTY_DAYS_MS = 60 * 24 * HOUR_MS;
const NEW_PASSWORD = 'a new password';
const LIST = {
  name: 'Gold showroom',
  rows: [
    ['EPC', 'SKU'],
    ['AAAA0001', 'RG-1'],
    ['AAAA0002', 'RG-2'],
  ],
};

const expectEmptyHome = page =>
  expect(getHeading(page, 'Import your first stock list')).toBeVisible();

const readStorageKeys = async (page, { accountId }) => {
  const keys = await page.evaluate(() => window.standIns.storage.getAllKeys());
  return keys.filter(key => key.includes(accountId));
};

const readCredentials = page => page.evaluate(() => window.standIns.keychain.readCredentials());

const requestResetCode = async (page, email) => {
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await getHeading(page, 'Check your e-mail').waitFor();
};

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('creates an account and stays signed in after a restart', async ({ page, account }) => {
    await submitSignUp(page, `new-${account.email}`);
    await expectEmptyHome(page);

    await page.reload();

    await expectEmptyHome(page);
  });

  test('gets its list back after a restore lost the account', async ({ page, server, account }) => {
    await server.devApi.post('/backup');
    await submitSignUp(page, `new-${account.email}`);
    await importList(page, LIST);
    await server.devApi.post('/restore');
    await page.reload();

    const notice = page.getByRole('status').filter({ hasText: 'Create your account again' });
    await pressButton(notice, 'Create account');
    await getHeading(page, 'Create account').waitFor();
    await getField(page, 'Password').fill(NEW_PASSWORD);
    await pressButton(page, 'Create account');

    await expect(getText(page, LIST.name)).toBeVisible();
  });

  test('refuses to sign up with the e-mail of an account', async ({ page, account }) => {
    await submitSignUp(page, account.email);

    await expect(page.getByRole('alert')).toContainText('already has an account');
  });

  test('signs in with the keyboard alone', async ({ page, account }) => {
    await getField(page, 'E-mail').fill(account.email);
    await page.keyboard.press('Enter');
    await page.keyboard.insertText(account.password);
    await page.keyboard.press('Enter');

    await expectEmptyHome(page);
  });

  test('shows a wrong password inline until the user types again', async ({ page, account }) => {
    await submitSignIn(page, { ...account, password: 'wrong password' });
    await expect(page.getByRole('alert')).toContainText("That e-mail and password don't match.");

    await getField(page, 'Password').fill('another');

    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('says how long to wait after too many attempts', async ({ page, server, account }) => {
    const body = { email: account.email, password: 'wrong password' };
    const sendAttempt = () => server.devApi.post(`${server.apiUrl}/auth/signin`, body);
    await Promise.allSettled(Array.from({ length: 10 }, sendAttempt));

    await submitSignIn(page, account);

    await expect(page.getByRole('alert')).toContainText('Try again in 15 min.');
  });

  test('mails the reset code in the language chosen on Sign in', async ({
    page,
    server,
    account,
  }) => {
    await getField(page, 'E-mail').fill(account.email);
    await pressButton(page, 'မြန်မာ');

    await pressButton(page, 'စကားဝှက် မေ့နေပါသလား။');
    await pressButton(page, 'ကုဒ် ပို့ရန်');

    await readMailedCode(server);
    expect((await server.devApi.get('/mailbox')).data[0].subject).toContain('စကားဝှက်');
  });

  test('resets the password with a second code and signs in', async ({ page, server, account }) => {
    await requestResetCode(page, account.email);
    await pressButton(page, 'Send a new code');
    await getText(page, 'Use the code in the newest e-mail').waitFor();

    await submitResetCode(page, await readMailedCode(server, 2));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await pressButton(page, 'Save and sign in');

    await expectEmptyHome(page);
  });

  test('starts a new reset when another address is typed', async ({ page, account }) => {
    await requestResetCode(page, `other-${account.email}`);
    await pressButton(page, 'Back');

    await requestResetCode(page, account.email);

    await expect(getText(page, `If ${account.email} has an account`)).toBeVisible();
  });

  test.describe('when the response to a reset is lost', () => {
    test.beforeEach(async ({ page, server, account }) => {
      await requestResetCode(page, account.email);
      await submitResetCode(page, await readMailedCode(server));
      await saveNewPasswordWithLostResponse(page, server, NEW_PASSWORD);
    });

    test('a second Save signs in', async ({ page }) => {
      await pressButton(page, 'Save and sign in');

      await expectEmptyHome(page);
    });

    test('saving another password says that the first may be set', async ({ page }) => {
      await getField(page, 'New password').fill('another password');
      await pressButton(page, 'Save and sign in');

      await expect(page.getByRole('alert')).toContainText('may have changed your password');
    });
  });

  test('refuses an expired code although the password is the current one', async ({
    page,
    server,
    account,
  }) => {
    await requestResetCode(page, account.email);
    await submitResetCode(page, await readMailedCode(server));
    await getField(page, 'New password').fill(account.password);
    await advanceTime(page, HOUR_MS);

    await pressButton(page, 'Save and sign in');

    await expect(page.getByRole('alert')).toContainText('Your code has expired');
  });

  test('accepts the mailed code after a restart', async ({ page, server, account }) => {
    await requestResetCode(page, account.email);
    const readStoredReset = () =>
      page.evaluate(() => window.standIns.storage.getItem('device/passwordReset'));
    await expect.poll(readStoredReset).toContain(account.email);

    await page.reload();
    await pressButton(page, 'Forgot password?');
    await submitResetCode(page, await readMailedCode(server));

    await expect(getHeading(page, 'Choose a password')).toBeVisible();
  });
});

test('stores a renewed token in the keychain', async ({ page, account }) => {
  await advanceTime(page, SIXTY_DAYS_MS);

  await page.reload();
  await expectEmptyHome(page);

  await expect
    .poll(() => readCredentials(page))
    .toMatchObject({ token: expect.not.stringContaining(account.token) });
});

test.describe('a 401 during a check', () => {
  test.beforeEach(async ({ page, server, account }) => {
    await importList(page, LIST);
    await startCheck(page);
    await startScanning(page);
    await reportTags(page, ['AAAA0001']);
    await expectCounts(page, { matched: 1 });

    await resetPasswordByApi(server, { ...account, password: NEW_PASSWORD });
    await getText(page, 'You were signed out').waitFor();
  });

  test('stops the reader', async ({ page }) => {
    await expectReading(page, false);
  });

  test('clears the token', async ({ page }) => {
    expect(await readCredentials(page)).toBeNull();
  });

  test('keeps the reads for the next sign-in', async ({ page, account }) => {
    await submitSignIn(page, { ...account, password: NEW_PASSWORD });
    await pressButton(page, 'Resume');

    await expectCounts(page, { matched: 1, missing: 1 });
  });
});

test('deleting the account erases it on both phones', async ({ page, openPhone, account }) => {
  await importList(page, LIST);
  await returnHome(page);
  const otherPage = await openPhone();
  await getText(otherPage, LIST.name).waitFor();

  await openDeleteAccountPage(page);
  await submitAccountDeletion(page, account.password);

  for (const phone of [page, otherPage]) {
    await expect(getText(phone, 'Your account was deleted')).toBeVisible();
    expect(await readStorageKeys(phone, account)).toEqual([]);
  }
});

test('a phone that a reset signed out erases the account once it is deleted', async ({
  page,
  server,
  account,
}) => {
  await importList(page, LIST);
  const { token } = await resetPasswordByApi(server, { ...account, password: NEW_PASSWORD });
  await getText(page, 'You were signed out').waitFor();
  await server.devApi.delete(`${server.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { password: NEW_PASSWORD },
  });

  await page.reload();

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  expect(await readStorageKeys(page, account)).toEqual([]);
});

test('the web form deletes the account', async ({ page, server, account }) => {
  const webPage = await page.context().newPage();
  await webPage.goto(`${server.apiUrl}/delete-account`);

  await getField(webPage, 'E-mail').fill(account.email);
  await getField(webPage, 'Password').fill(account.password);
  await pressButton(webPage, 'Delete account');

  await expect(getHeading(webPage, 'Your account is deleted')).toBeVisible();
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
});
