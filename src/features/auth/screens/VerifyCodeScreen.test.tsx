import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function openVerifyCodeScreen(api) {
  const services = await renderApp(api, { isSignedIn: false });
  await fillField('E-mail address', 'maya@example.com');
  await pressControl('Send me a code');
  await screen.findByText('Check your e-mail');
  return services;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('submits a pasted code without its separators', async () => {
  const api = createFakeApi();
  await openVerifyCodeScreen(api);

  await fillField('6-digit code', ' 482-913 ');

  await waitFor(() =>
    expect(api.server.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]),
  );
});

test('stores the session token after a correct code', async () => {
  const { sessionStore } = await openVerifyCodeScreen(createFakeApi());

  await fillField('6-digit code', '482913');

  await waitFor(async () =>
    expect(await sessionStore.loadSession()).toMatchObject({ token: 'session-token' }),
  );
});

test.each([
  ['sign_in_code_invalid', "That code isn't right. Check it and try again."],
  ['sign_in_code_expired', 'That code has expired. Send a new one.'],
])('shows the message for %s', async (errorCode, expectedMessage) => {
  const api = createFakeApi();
  api.server.setError('POST /auth/verify', errorCode);
  await openVerifyCodeScreen(api);

  await fillField('6-digit code', '482913');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('disables resend during the countdown', async () => {
  await openVerifyCodeScreen(createFakeApi());

  expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
});

test('sends a new code after the countdown', async () => {
  const api = createFakeApi();
  await openVerifyCodeScreen(api);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await pressControl('Send a new code');

  await waitFor(() => expect(api.server.listRequests('POST /auth/code')).toHaveLength(2));
});
