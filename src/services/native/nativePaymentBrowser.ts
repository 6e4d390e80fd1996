import { openAuthSessionAsync } from 'expo-web-browser';

import type { PaymentBrowser } from '../paymentBrowser';

export const nativePaymentBrowser: PaymentBrowser = {
  async openPaymentPage(url) {
    // An ephemeral session avoids the iOS prompt that asks to "sign in" to the processor's site.
    await openAuthSessionAsync(url, 'tenfold://payments', { preferEphemeralSession: true });
  },
};
