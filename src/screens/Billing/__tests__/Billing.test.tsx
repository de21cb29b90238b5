import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildBillingLine, buildInvoice, openBilling, showInvoices } from '@test/billing';
import { buildEntry } from '@test/factories';
import { Refusal } from '@test/fakeApi/request';
import { advanceTime, runAndSettle } from '@test/renderApp';

const REVIEW_ROUTE = 'PUT /billing/{month}/cases/{caseId}/review';
const RESPONSE_DELAY_MS = 5000;

function delayResponse(handler) {
  return async (request) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return handler(request);
  };
}

function getReviewSwitch() {
  return screen.getByRole('switch', { name: 'Review Familie Nowak' });
}

async function toggleReview(user) {
  await user.press(getReviewSwitch());
  await advanceTime(50);
}

it('shows the hours, rates and amount of a line of the previous month', async () => {
  await openBilling({ lines: [buildBillingLine()] });

  expect(screen.getByRole('button', { name: /Familie Nowak/ })).toHaveTextContent(
    /€843.13.*7:15 h × €62.50 \+ 6:00 h × €65.00/,
  );
});

it('names what needs attention on a line', async () => {
  await openBilling({
    lines: [
      buildBillingLine({
        outsidePeriodMinutes: 45,
        overGrantMinutes: 75,
        undocumentedAppointmentCount: 2,
        unsignedMinutes: 60,
      }),
    ],
  });

  expect(screen.getByText('1:15 h over the grant')).toBeOnTheScreen();
  expect(screen.getByText('0:45 h outside approval period')).toBeOnTheScreen();
  expect(screen.getByText('2 visits undocumented')).toBeOnTheScreen();
  expect(screen.getByText('Partly signed')).toBeOnTheScreen();
});

it('offers no review for a line without billable hours', async () => {
  await openBilling({ lines: [buildBillingLine({ amountCents: 0, minutes: 0, positions: [] })] });

  expect(screen.getByText('No billable hours')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('shows a review before the server responds', async () => {
  const line = buildBillingLine();
  const { user } = await openBilling({
    lines: [line],
    routes: { [REVIEW_ROUTE]: delayResponse(({ body }) => Object.assign(line, body)) },
  });

  await toggleReview(user);

  expect(line.reviewed).toBe(false);
  expect(getReviewSwitch()).toBeChecked();
  expect(screen.getByText('1 of 1 reviewed')).toBeOnTheScreen();
});

it('rolls back a review whose amount is stale and shows the new amount', async () => {
  const line = buildBillingLine();
  const refuseReview = jest.fn().mockRejectedValue(new Refusal(422, 'stale_amount'));
  const { user } = await openBilling({ lines: [line], routes: { [REVIEW_ROUTE]: refuseReview } });
  line.amountCents = 90_813;

  await toggleReview(user);

  expect(refuseReview.mock.calls[0][0].body).toEqual({ amountCents: 84_313, reviewed: true });
  expect(getReviewSwitch()).not.toBeChecked();
  expect(screen.getByText('€908.13')).toBeOnTheScreen();
  expect(screen.getByText(/The hours or the rate have changed/)).toBeOnTheScreen();
});

it('waits for a pending review before it asks to create invoices', async () => {
  const line = buildBillingLine();
  const { user } = await openBilling({
    lines: [line],
    routes: { [REVIEW_ROUTE]: delayResponse(({ body }) => Object.assign(line, body)) },
  });
  await toggleReview(user);

  await pressButton(user, 'Create invoices');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText(/€843.13 in total for December 2026/)).toBeOnTheScreen();
});

it('includes another manager’s review in the confirmation', async () => {
  const otherLine = buildBillingLine({ caseId: 'other-case', caseName: 'Jonas Albrecht' });
  const { user } = await openBilling({ lines: [buildBillingLine({ reviewed: true }), otherLine] });
  otherLine.reviewed = true;

  await pressButton(user, 'Create invoices');

  expect(screen.getByRole('button', { name: 'Create 2 invoices' })).toBeOnTheScreen();
});

it('lists the invoices after creating them', async () => {
  const invoices = [];
  const { user } = await openBilling({
    invoices,
    lines: [buildBillingLine({ reviewed: true })],
    routes: {
      'POST /billing/2026-12/invoices'() {
        invoices.push(buildInvoice());
        return { items: invoices };
      },
    },
  });

  await pressButton(user, 'Create invoices');
  await pressButton(user, 'Create 1 invoice');

  expect(await screen.findByRole('button', { name: /2027-0001/ })).toHaveTextContent(/Issued/);
});

it('keeps the lines visible offline and disables changes', async () => {
  const { phone } = await openBilling({ lines: [buildBillingLine({ reviewed: true })] });

  await runAndSettle(() => phone.setConnected(false));

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(getReviewSwitch()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Create invoices' })).toBeDisabled();
});

it('lists the entries behind a line and marks those that are not billed', async () => {
  const entry = {
    ...buildEntry({ date: '2026-12-03' }),
    billable: false,
    workerName: 'Lena Brandt',
  };
  const { user } = await openBilling({
    lines: [buildBillingLine()],
    routes: { 'GET /billing/2026-12/cases/{caseId}/entries': () => ({ items: [entry] }) },
  });

  await pressButton(user, /Familie Nowak/);

  expect(screen.getByRole('button', { name: /Thu, 3 Dec/ })).toHaveTextContent(
    /0:45 h.*Lena Brandt.*Outside approval period/,
  );
});

it('loads further pages of open invoices below the total of all pages', async () => {
  const totals = { openCents: 168_626, openCount: 2 };
  const firstPage = { ...totals, items: [buildInvoice()], nextCursor: 'cursor' };
  const lastPage = {
    ...totals,
    items: [buildInvoice({ id: 'older', number: '2026-0090' })],
    nextCursor: null,
  };
  const { user } = await openBilling({
    routes: { 'GET /invoices': ({ query }) => (query.cursor ? lastPage : firstPage) },
  });
  await showInvoices(user);
  await pressButton(user, 'Show open');

  await pressButton(user, 'Load more');

  expect(await screen.findByRole('button', { name: /2026-0090/ })).toBeOnTheScreen();
  expect(screen.getByText('€1,686.26')).toBeOnTheScreen();
});

it('shares the selected month as CSV', async () => {
  const { phone, user } = await openBilling({
    routes: { 'GET /billing/2026-11/export': () => new TextEncoder().encode('Belegart').buffer },
  });
  await pressButton(user, 'Previous month');

  await pressButton(user, 'Export month as CSV');

  expect(phone.sharedFiles).toMatchObject([
    { contentType: 'text/csv', fileName: 'Abrechnung-2026-11.csv' },
  ]);
});
