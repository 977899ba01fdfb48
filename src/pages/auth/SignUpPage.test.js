import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestStore } from '../../../dev/testing/testStore';
import { AppError } from '../../domain/AppError';

const EMAIL = 'shop@example.com';

jest.useFakeTimers({ advanceTimers: true });

beforeEach(async () => {
  const api = { post: () => Promise.reject(new AppError('email_taken', 'email has an account')) };
  const links = { openUrl: () => Promise.reject(new Error('No activity handles the URL')) };
  await renderApp(await createTestStore({ account: { id: null, email: null }, api, links }));
  await pressButton('Create account');
  await enterText('E-mail', EMAIL);
});

it('asks before Back discards a typed e-mail', async () => {
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('passes an e-mail that has an account to Sign in', async () => {
  await enterText('Password', 'a new password');
  await pressButton('Create account');

  await pressButton('Sign in with this e-mail');

  expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('says when the phone cannot open a link', async () => {
  await pressControl('link', 'Privacy policy');

  expect(screen.getByText(/^This phone could not open the link/)).toBeOnTheScreen();
});
