import { getHeading, openTab, pressButton } from './app';
import { expect } from './fixtures';

/** The field of the top screen. Covered screens stay in the document, before it. */
export const getField = (page, label) => page.getByLabel(label, { exact: true }).last();

export const submitSignIn = async (page, { email, password }) => {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
};

export const submitSignUp = async (page, email) => {
  await pressButton(page, 'Create account');
  await getHeading(page, 'Create account').waitFor();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('a new password');
  await pressButton(page, 'Create account');
};

/** Waits until the mailbox holds `mailCount` mails, and returns the code in the newest. */
export const readMailedCode = async (server, mailCount = 1) => {
  const readMails = async () => (await server.devApi.get('/mailbox')).data;
  await expect.poll(readMails).toHaveLength(mailCount);
  return (await readMails()).at(-1).body.match(/\d{8}/)[0];
};

export const submitResetCode = async (page, code) => {
  await getField(page, 'Code').fill(code);
  await pressButton(page, 'Continue');
};

export const saveNewPasswordWithLostResponse = async (page, server, password) => {
  await server.devApi.put('/faults', [
    { pathPrefix: '/auth/reset/confirm', isResponseLost: true, remainingCount: 1 },
  ]);
  await getField(page, 'New password').fill(password);
  await pressButton(page, 'Save and sign in');
  await page.getByRole('alert').waitFor();
};

/** Resets the password as another phone would, and returns that phone's credentials. */
export const resetPasswordByApi = async (server, { email, password }) => {
  const { data } = await server.devApi.post(`${server.apiUrl}/auth/reset`, { email });
  const response = await server.devApi.post(`${server.apiUrl}/auth/reset/confirm`, {
    requestId: data.requestId,
    code: await readMailedCode(server),
    password,
  });
  return response.data;
};

export const openDeleteAccountPage = async page => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Delete account/);
  await page.getByText('Store billing continues').waitFor();
};

export const submitAccountDeletion = async (page, password) => {
  await pressButton(page, 'Delete account');
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Delete permanently');
};
