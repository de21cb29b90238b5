import { amountInputSchema, hoursInputSchema } from '../numberInput';

it.each([
  ['1.265,40', 126_540],
  ['1265.40', 126_540],
  ['1,265.40', 126_540],
  ['80,5', 8050],
  [' 80,50 € ', 8050],
  ['80,- EUR', 8000],
])('reads the amount "%s" as %d cents', (text, expectedCents) => {
  expect(amountInputSchema.parse(text)).toBe(expectedCents);
});

it.each([
  ['1.265', 'amount_ambiguous'],
  ['1,265', 'amount_ambiguous'],
  ['-5', 'amount_invalid'],
  ['', 'amount_invalid'],
])('refuses the amount "%s" as %s', (text, expectedCode) => {
  expect(amountInputSchema.safeParse(text).error.issues).toMatchObject([{ message: expectedCode }]);
});

it.each(['19,5', '19.5', '19:30', '19,50', ' 19,5 Std. '])('reads "%s" as 19.5 hours', (text) => {
  expect(hoursInputSchema.parse(text)).toBe(1170);
});

it.each([
  ['19.30', 'hours_ambiguous'],
  ['19:75', 'hours_invalid'],
])('refuses the hours "%s" as %s', (text, expectedCode) => {
  expect(hoursInputSchema.safeParse(text).error.issues).toMatchObject([{ message: expectedCode }]);
});
