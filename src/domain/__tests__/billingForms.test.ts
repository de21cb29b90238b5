import { paymentFormSchema } from '../billingForms';

function parsePayment(fields) {
  return paymentFormSchema.safeParse({ amountCents: '400', date: '2027-01-10', ...fields });
}

it.each([
  ['1.265,40', 126_540],
  ['1265.40', 126_540],
  [' 80,50 € ', 8050],
  ['0,01', 1],
])('parses the payment amount %j', (text, expectedCents) => {
  expect(parsePayment({ amountCents: text }).data.amountCents).toBe(expectedCents);
});

it.each([
  ['0', 'payment_not_positive'],
  ['0,00 €', 'payment_not_positive'],
  ['-5', 'payment_not_positive'],
  ['€ −5,00', 'payment_not_positive'],
  ['1.265', 'amount_ambiguous'],
  ['', 'amount_invalid'],
  ['100000000,01', 'payment_too_large:100000000'],
])('rejects the payment amount %j with %s', (text, expectedCode) => {
  expect(parsePayment({ amountCents: text }).error.issues).toMatchObject([
    { message: expectedCode },
  ]);
});

it('rejects a payment date in the future', () => {
  expect(parsePayment({ date: '2027-02-01' }).error.issues).toMatchObject([
    { message: 'payment_date_in_future' },
  ]);
});
