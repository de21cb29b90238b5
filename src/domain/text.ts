import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Trims text and removes NUL and lone surrogates, which pasted text can contain. */
export function cleanText(text: string): string {
  return text.replaceAll(/[\0\uD800-\uDFFF]/gu, '').trim();
}

/** Validation messages are error codes, which `translateError` puts into the user's words. */
export function buildOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= maxLength, `too_long:${maxLength}`);
}

export function buildRequiredTextSchema(maxLength: number, emptyCode = 'required'): z.ZodString {
  return buildOptionalTextSchema(maxLength).min(1, emptyCode);
}

export const nameSchema = buildRequiredTextSchema(MAX_NAME_LENGTH);

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}
