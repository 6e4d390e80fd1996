import { openAuthSessionAsync } from 'expo-web-browser';

import { nativePaymentBrowser } from './nativePaymentBrowser';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn().mockResolvedValue({ type: 'cancel' }),
}));

test('openPaymentPage opens an ephemeral session that closes on the payment link', async () => {
  await nativePaymentBrowser.openPaymentPage('https://processor.example/pay/1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://processor.example/pay/1', 'tenfold://payments', {
    preferEphemeralSession: true,
  });
});
