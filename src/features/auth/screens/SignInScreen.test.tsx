import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

test('shows a field error for a malformed e-mail address', async () => {
  await renderApp(createFakeApi(), { isSignedIn: false });

  await fillField('E-mail address', 'maya@example');
  await pressControl('Send me a code');

  expect(await screen.findByText('Enter an e-mail address like name@example.com')).toBeVisible();
});

test('continues to the code screen when a code was sent less than a minute ago', async () => {
  const api = createFakeApi();
  api.server.setError('POST /auth/code', 'resend_too_soon');
  await renderApp(api, { isSignedIn: false });

  await fillField('E-mail address', 'maya@example.com');
  await pressControl('Send me a code');

  expect(await screen.findByText('We sent a 6-digit code to maya@example.com')).toBeVisible();
});

test('disables the submit button while offline', async () => {
  await renderApp(createFakeApi(), { isSignedIn: false, isConnected: false });

  await screen.findByText(/You're offline/);

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});

test('appears when the server has revoked the stored session', async () => {
  const api = createFakeApi();
  api.server.setError('GET /me', 'unauthorized');

  const { sessionStore } = await renderApp(api);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await sessionStore.loadSession()).toBeNull();
});
