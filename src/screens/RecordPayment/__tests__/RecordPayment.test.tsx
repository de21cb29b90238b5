import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildInvoice, openInvoice } from '@test/billing';

async function openPaymentForm() {
  const invoice = buildInvoice();

  function recordPayment({ body }) {
    if (!invoice.payments.some(({ id }) => id === body.id)) {
      invoice.payments.push({ ...body, voidedAt: null });
      invoice.paidCents += body.amountCents;
      invoice.openCents = Math.max(invoice.amountCents - invoice.paidCents, 0);
      invoice.status = invoice.openCents > 0 ? 'partPaid' : 'paid';
    }
    return invoice;
  }

  const app = await openInvoice(invoice, {
    routes: { 'POST /invoices/{id}/payments': recordPayment },
  });
  await pressButton(app.user, 'Record payment');
  return { ...app, invoice };
}

async function submitAmount(user, text) {
  await user.paste(screen.getByLabelText('Amount in €'), text);
  await pressButton(user, 'Save payment');
}

it('prefills the second payment with the amount that the first left open', async () => {
  const { invoice, user } = await openPaymentForm();
  await submitAmount(user, '400');

  await pressButton(user, 'Record payment');
  await pressButton(user, 'Save payment');

  expect(invoice.payments).toMatchObject([
    { amountCents: 40_000 },
    { amountCents: 44_313, date: '2027-01-14' },
  ]);
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

it('refuses a payment of zero', async () => {
  const { invoice, user } = await openPaymentForm();

  await submitAmount(user, '0');

  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(invoice.payments).toEqual([]);
});

it('records a payment above the open amount only after a confirmation', async () => {
  const { invoice, user } = await openPaymentForm();
  await submitAmount(user, '900');
  expect(screen.getByText('This payment is €56.87 more than the open €843.13.')).toBeOnTheScreen();
  expect(invoice.payments).toEqual([]);

  await pressButton(user, 'Record anyway');

  expect(invoice.payments).toMatchObject([{ amountCents: 90_000 }]);
});

it('counts a payment once when it is repeated after a lost response', async () => {
  const { api, invoice, user } = await openPaymentForm();
  api.failNextRequest('POST /invoices', 'lostResponse');
  await pressButton(user, 'Save payment');
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();

  await pressButton(user, 'Save payment');

  expect(screen.getByText('Payment recorded')).toBeOnTheScreen();
  expect(invoice.payments).toHaveLength(1);
});
