export interface PaymentBrowser {
  /** Shows the card processor's page. Resolves when it closes, whatever the outcome of the payment. */
  openPaymentPage(url: string): Promise<void>;
}
