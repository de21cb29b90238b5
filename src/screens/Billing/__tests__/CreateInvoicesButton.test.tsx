import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildBillingLine, openBilling } from '@test/billing';
import { Refusal } from '@test/fakeApi/request';

it('sends the confirmed total and explains a refusal if it has changed', async () => {
  const refuseInvoices = jest.fn().mockRejectedValue(new Refusal(422, 'stale_amount'));
  const { user } = await openBilling({
    lines: [buildBillingLine({ amountCents: 84_313, reviewed: true })],
    routes: { 'POST /billing/2026-12/invoices': refuseInvoices },
  });

  await pressButton(user, 'Create invoices');
  await pressButton(user, 'Create 1 invoice');

  expect(refuseInvoices.mock.calls[0][0].body).toEqual({ amountCents: 84_313 });
  expect(screen.getByText(/The hours or the rate have changed/)).toBeOnTheScreen();
});
