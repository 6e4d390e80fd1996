import type { PaymentBrowser } from '@/services/paymentBrowser';

export class FakePaymentBrowser implements PaymentBrowser {
  readonly openedUrls: string[] = [];

  openPaymentPage(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }
}
