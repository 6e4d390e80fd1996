import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Switch } from 'react-native';

import { createColors } from '@/theme/colors';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

let api;
beforeEach(() => {
  api = createFakeApi();
});

async function renderProfile(notificationsStatus = 'granted') {
  const services = await renderApp(api, {
    launchLink: 'tenfold://profile',
    permissions: { notifications: notificationsStatus },
  });
  await screen.findByText('Edit name and phone');
  return services;
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

test('shows an edited name', async () => {
  await renderProfile();

  await pressControl('Edit name and phone');
  await fillField('Your name', 'Maya Lopez');
  await pressControl('Save');

  expect(await screen.findByText('Maya Lopez')).toBeVisible();
});

test.each(['granted', 'undetermined'])('saves a toggle when the permission is %s', async (status) => {
  await renderProfile(status);

  fireEvent(screen.getByLabelText('Offers from favourites'), 'valueChange', true);

  await waitFor(() =>
    expect(api.account.user.pushPreferences).toEqual({ bookings: true, rewards: true, offers: true }),
  );
});

test('shows the toggles off when the permission is denied', async () => {
  await renderProfile('denied');
  await screen.findByText('Open Settings');

  // Testing Library cannot read the checked state of Android's native switch.
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)).toEqual([false, false, false]);
});

test('offers Settings when the permission is denied', async () => {
  const { links } = await renderProfile('denied');

  await pressControl('Open Settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('applies the dark appearance', async () => {
  await renderProfile();

  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Display')).toHaveStyle({ color: createColors('dark', 'customer').onSurface });
});

test('applies the selected appearance to native controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderProfile();

  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('applies the selected language', async () => {
  await renderProfile();

  await pressControl('Language');
  await pressControl('Español', 'radio');

  expect(await screen.findByText('Cerrar sesión')).toBeVisible();
});

test('deletes the stored session on sign-out', async () => {
  const { sessionStore } = await renderProfile();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  await waitFor(async () => expect(await sessionStore.loadSession()).toBeNull());
});

test('lists what a deletion affects', async () => {
  await renderProfile();

  await pressControl('Delete account');

  for (const expectedText of [
    '1,240 points',
    '1 voucher worth $10',
    '2 gift cards with $86 left',
    '1 upcoming booking',
  ]) {
    expect(await screen.findByText(expectedText)).toBeVisible();
  }
});

test('returns to sign-in after a deletion', async () => {
  await renderProfile();

  await deleteAccount();

  expect(await screen.findByText('Send me a code')).toBeVisible();
});

test('retains the session after a failed deletion', async () => {
  api.server.setError('DELETE /me', 'internal_error');
  const { sessionStore } = await renderProfile();

  await deleteAccount();

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(await sessionStore.loadSession()).not.toBeNull();
});
