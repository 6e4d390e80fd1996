import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildGiftCard, buildPayment } from '@dev/fakes/api/giftCardRoutes';
import { dismissScreen, fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const launchLink = 'tenfold://gift-cards';

describe('buying', () => {
  async function submitAmount(api, amountText) {
    await renderApp(api, { launchLink });
    await pressControl('Buy a gift card');
    await pressControl(/^Petal & Polish/);
    await fillField('Or enter an amount', amountText);
    await pressControl('Continue to payment');
  }

  test('sends a custom amount with a decimal comma as cents', async () => {
    const api = createFakeApi();

    await submitAmount(api, '62,50');

    await screen.findByText('Confirming your payment');
    expect(api.server.listRequests('POST /gift-cards')).toMatchObject([{ body: { amountCents: 6250 } }]);
  });

  test('going back from a paid purchase shows the list', async () => {
    const api = createFakeApi();
    api.customer.payments.push(buildPayment({ status: 'paid' }));
    await submitAmount(api, '50');

    await dismissScreen('Your gift card is ready');

    expect(await screen.findByRole('heading', { name: 'Gift cards' })).toBeVisible();
  });

  test.each(['24.99', '500.01', 'fifty'])('rejects the amount "%s"', async (amountText) => {
    await submitAmount(createFakeApi(), amountText);

    expect(await screen.findByText('Enter an amount from $25 to $500')).toBeVisible();
  });
});

describe('returning from the payment page', () => {
  async function openPendingPayment(api) {
    api.customer.payments.push(buildPayment());
    await renderApp(api, { launchLink: 'tenfold://payments/payment-1' });
    await screen.findByText('Confirming your payment');
  }

  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  test('shows the code when the confirmation arrives late', async () => {
    const api = createFakeApi();
    await openPendingPayment(api);

    api.customer.giftCards.push(buildGiftCard());
    api.customer.payments[0].status = 'paid';

    expect(await screen.findByText('4XRD-K7QM-2B8N-9F2K')).toBeVisible();
  });

  test('shows a payment that stays pending as cancelled', async () => {
    await openPendingPayment(createFakeApi());

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);

    expect(await screen.findByText('Payment cancelled')).toBeVisible();
  });
});

describe('sending', () => {
  async function sendGiftCard(api, email) {
    api.customer.giftCards.push(buildGiftCard());
    await renderApp(api, { launchLink });
    await pressControl('Use');
    await pressControl('Send');
    await fillField("Recipient's e-mail", email);
    await fillField('Message (optional)', 'Enjoy!');
    await pressControl('Continue');
    await pressControl('Send gift card');
  }

  test('sends the trimmed address and the message', async () => {
    const api = createFakeApi();

    await sendGiftCard(api, ' dana@example.com ');

    await screen.findByText('Gift sent');
    expect(api.server.listRequests('POST /gift-cards/{id}/transfer')).toMatchObject([
      { body: { email: 'dana@example.com', message: 'Enjoy!' } },
    ]);
  });

  test('going back after a transfer skips the detail of the sent card', async () => {
    await sendGiftCard(createFakeApi(), 'dana@example.com');

    await dismissScreen('Gift sent');

    expect(await screen.findByText('No gift cards yet')).toBeVisible();
  });

  test("shows the server's error in the sheet", async () => {
    const api = createFakeApi();
    api.server.setError('POST /gift-cards/{id}/transfer', 'transfer_to_self');

    await sendGiftCard(api, 'maya@example.com');

    expect(await screen.findByText(/That's your own address/)).toBeVisible();
  });
});
