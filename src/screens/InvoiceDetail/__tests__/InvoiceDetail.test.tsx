import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildBillingLine, buildInvoice, openInvoice } from '@test/billing';

const PAYMENT = { amountCents: 40_000, date: '2027-01-10', id: 'payment', voidedAt: null };
const EMAIL = { failure: null, recipient: 'rechnung@jugendamt.example', sentAt: null };

function buildPartPaidInvoice() {
  return buildInvoice({
    openCents: 44_313,
    paidCents: 40_000,
    payments: [PAYMENT],
    status: 'partPaid',
  });
}

function buildDraft(missingDetails = []) {
  return buildInvoice({
    canSendEmail: false,
    dueDate: null,
    issueDate: null,
    missingDetails,
    number: null,
    openCents: 0,
    pdfFileKey: null,
    status: 'draft',
  });
}

it('shows the factors and the amount of each position', async () => {
  await openInvoice(buildInvoice());

  for (const text of ['7.25 h × €62.50', '€453.13', '6.00 h × €65.00', '€390.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shares the PDF under the invoice number', async () => {
  const { phone, user } = await openInvoice(buildInvoice(), {
    routes: { 'GET /files/{key}': () => new TextEncoder().encode('%PDF').buffer },
  });

  await pressButton(user, 'Share');

  expect(phone.sharedFiles).toMatchObject([
    { contentType: 'application/pdf', fileName: 'Rechnung-2027-0001.pdf' },
  ]);
});

it('keeps a voided payment in the list', async () => {
  const invoice = buildPartPaidInvoice();
  const unpaidInvoice = buildInvoice({
    payments: [{ ...PAYMENT, voidedAt: '2027-01-14T12:12:00Z' }],
  });
  const { user } = await openInvoice(invoice, {
    routes: {
      'POST /invoices/invoice/payments/payment/void': () => Object.assign(invoice, unpaidInvoice),
    },
  });

  await pressButton(user, 'Void');
  await pressButton(user, 'Void payment');

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('Issued')).toBeOnTheScreen();
});

it('refuses to cancel an invoice that has payments', async () => {
  const { user } = await openInvoice(buildPartPaidInvoice());

  await pressButton(user, 'More actions');
  await pressButton(user, /Cancel invoice/);

  expect(screen.getByText(/Void them before you cancel it/)).toBeOnTheScreen();
});

it('links a cancelled invoice to its cancellation', async () => {
  const invoice = buildInvoice();
  const invoices = [invoice];
  function cancelInvoice({ body }) {
    const relatedInvoice = { id: 'cancellation', number: '2027-0002' };
    const fields = { cancellationReason: body.reason, openCents: 0, status: 'cancelled' as const };
    invoices.push(buildInvoice({ ...fields, ...relatedInvoice, kind: 'cancellation' }));
    return Object.assign(invoice, fields, { relatedInvoice });
  }
  const { user } = await openInvoice(invoice, {
    invoices,
    routes: { 'POST /invoices/invoice/cancel': cancelInvoice },
  });
  await pressButton(user, 'More actions');
  await pressButton(user, 'Cancel invoice');
  await user.paste(screen.getByLabelText('Reason'), 'Wrong rate');
  await pressButton(user, 'Cancel invoice');
  await pressButton(user, 'Issue cancellation');

  await pressButton(user, /Wrong rate/);

  expect(screen.getByRole('heading', { name: 'Cancellation 2027-0002' })).toBeOnTheScreen();
});

it('shows an email as queued after sending', async () => {
  const invoice = buildInvoice();
  const { user } = await openInvoice(invoice, {
    routes: {
      'POST /invoices/invoice/email': () =>
        Object.assign(invoice, { email: { ...EMAIL, status: 'queued' } }),
    },
  });

  await pressButton(user, 'Send by email');
  await pressButton(user, 'Send');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send/ })).toBeNull();
});

it('names the cause of a failed email and offers to send it again', async () => {
  await openInvoice(
    buildInvoice({ email: { ...EMAIL, failure: 'recipientRefused', status: 'failed' } }),
  );

  expect(screen.getByText(/The address was refused/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled();
});

it('does not offer email without SMTP settings', async () => {
  await openInvoice(buildInvoice({ canSendEmail: false }));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByText(/email/i)).toBeNull();
});

it('links a draft to each missing detail', async () => {
  await openInvoice(buildDraft(['taxNumber', 'iban', 'welfareOfficeAddress']));

  expect(screen.getByText(/tax number, IBAN/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add provider details' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add the address' })).toBeOnTheScreen();
});

it.each([
  { expectedAction: 'Create invoices', reviewed: true },
  { expectedAction: 'Review again', reviewed: false },
])(
  'offers $expectedAction for a complete draft whose line has reviewed=$reviewed',
  async ({ expectedAction, reviewed }) => {
    await openInvoice(buildDraft(), { lines: [buildBillingLine({ reviewed })] });

    expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
  },
);
