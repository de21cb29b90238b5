// Amounts and hours as people type them, in German or English notation.
import { z } from 'zod';

/** A number, or the error code that says why the text is not one. */
type ParseResult = number | string;

const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

function parseCents(text: string): ParseResult {
  const amount = text.replaceAll(/\s|€|euro?/gi, '').replace(/,[-–]+$/, ',');
  if (/^\d{1,3}[.,]\d{3}$/.test(amount)) {
    return 'amount_ambiguous';
  }
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) {
    return 'amount_invalid';
  }
  const [, euros = '', cents = ''] = match;
  return Number(euros.replaceAll(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

function parseMinutes(text: string): ParseResult {
  const hours = text.trim().replace(/\s*(h|std\.?|stunden)$/i, '');
  const clockMatch = /^(\d+):([0-5]\d)$/.exec(hours);
  if (clockMatch) {
    return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);
  }
  // German also writes clock times with a dot, so 19.30 can mean 19:30 or 19:18.
  if (/^\d+\.(?!00)[0-5]\d$/.test(hours)) {
    return 'hours_ambiguous';
  }
  return /^\d+([.,]\d{1,2})?$/.test(hours)
    ? Math.round(Number(hours.replace(',', '.')) * 60)
    : 'hours_invalid';
}

function buildNumberSchema(parseText: (text: string) => ParseResult): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseText)
    .pipe(z.number({ error: ({ input }) => String(input) }));
}

/** Turns a typed euro amount into cents. */
export const amountInputSchema = buildNumberSchema(parseCents);
/** Turns typed hours into minutes. */
export const hoursInputSchema = buildNumberSchema(parseMinutes);

/** Turns a typed whole number from minimum to maximum into a number. Anything else is errorCode. */
export function buildIntegerInputSchema(
  minimum: number,
  maximum: number,
  errorCode: string,
): z.ZodType<number, string> {
  return buildNumberSchema((text) => {
    const value = Number(text);
    return /^\s*\d+\s*$/.test(text) && minimum <= value && value <= maximum ? value : errorCode;
  });
}

/** Turns blank text into null and parses any other text with schema. */
export function buildOptionalInputSchema(
  schema: z.ZodType<number, string>,
): z.ZodType<null | number, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
