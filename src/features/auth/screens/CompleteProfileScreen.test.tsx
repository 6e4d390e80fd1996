import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function renderNewUser() {
  const api = createFakeApi();
  api.account.user.displayName = '';
  await renderApp(api);
  return api;
}

test('saves a display name without a phone number', async () => {
  const api = await renderNewUser();

  await fillField('Your name', 'Maya Reyes');
  await pressControl('Continue');

  await waitFor(() => expect(api.account.user).toMatchObject({ displayName: 'Maya Reyes', phone: '' }));
});

test('requires a display name', async () => {
  await renderNewUser();

  await pressControl('Continue');

  expect(await screen.findByText('Fill this in to continue')).toBeVisible();
});

test('shows a field error for an incomplete phone number', async () => {
  await renderNewUser();

  await fillField('Phone (optional)', '555-0142');

  expect(await screen.findByText('Enter a 10-digit US phone number')).toBeVisible();
});

test('retains the typed name after a failed save', async () => {
  const api = await renderNewUser();
  api.server.setError('PATCH /me', 'internal_error');

  await fillField('Your name', 'Maya Reyes');
  await pressControl('Continue');

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Reyes');
});
