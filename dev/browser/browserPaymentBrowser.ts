import type { PaymentBrowser } from '@/services/paymentBrowser';

/** Shows the dev server's payment page in an iframe until that page posts its closing message. */
export const browserPaymentBrowser: PaymentBrowser = {
  openPaymentPage: (url) =>
    new Promise((resolve) => {
      const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Payment page' });
      frame.style.cssText = 'position: fixed; inset: 0; z-index: 10000; width: 100%; height: 100%; border: 0';
      document.body.append(frame);
      window.addEventListener('message', function handleMessage(event) {
        if (event.data !== 'payment-page-closed') return;
        window.removeEventListener('message', handleMessage);
        frame.remove();
        resolve();
      });
    }),
};
