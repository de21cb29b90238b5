import { formatIban, welfareOfficeFormSchema } from '../organisation';

it.each([
  ['', true],
  [' wjh@stadt-münster.example ', true],
  ['wjh@stadt', false],
  ['a@example.org; b@example.org', false],
])('validates the office email "%s" as %s', (text, expectedSuccess) => {
  expect(welfareOfficeFormSchema.shape.email.safeParse(text).success).toBe(expectedSuccess);
});

it('formats an IBAN in groups of four', () => {
  expect(formatIban('DE89370400440532013000')).toBe('DE89 3704 0044 0532 0130 00');
});
