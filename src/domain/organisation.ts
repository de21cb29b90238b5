import { z } from 'zod';

import type { Schemas } from './types';

import { buildIntegerInputSchema } from './numberInput';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './text';

export type FederalState = Organisation['state'];
export type Organisation = Schemas['OrganisationResponse'];
export type Site = Schemas['SiteResponse'];
export type WelfareOffice = Schemas['WelfareOfficeResponse'];

type Position = Pick<Site, 'lat' | 'lng'>;

export const DEFAULT_RADIUS_M = 150;
export const BREAK_RULE_OPTIONS_MINUTES = [30, 45, 60, 75, 90, 105, 120];
export const FEDERAL_STATES: FederalState[] = [
  'BB',
  'BE',
  'BW',
  'BY',
  'HB',
  'HE',
  'HH',
  'MV',
  'NI',
  'NW',
  'RP',
  'SH',
  'SL',
  'SN',
  'ST',
  'TH',
];

export const nameSchema = buildRequiredTextSchema(120);
const addressSchema = buildOptionalTextSchema(300);

export const welfareOfficeFormSchema = z.object({
  address: addressSchema,
  email: buildOptionalTextSchema(254).regex(
    /^(?!.*\.\.)([^\s@,;<>]+@[^\s@,;<>]+\.\p{L}{2,})?$/u,
    'office_email_invalid',
  ),
  name: nameSchema,
});

export const providerFormSchema = z.object({
  address: addressSchema,
  // The server verifies the checksum.
  iban: buildOptionalTextSchema(60),
  name: nameSchema,
  paymentTermDays: buildIntegerInputSchema(0, 365, 'payment_term_invalid'),
  taxNumber: buildOptionalTextSchema(60),
  vatExemptionNote: buildRequiredTextSchema(300),
});

// Both numbers need decimals, which keeps a decimal comma distinct from the separating one.
const POSITION_PATTERN = /^\(?(-?\d+[.,]\d+)(?:°\s*N?)?[\s,;]+(-?\d+[.,]\d+)(?:°\s*[EO]?)?\)?$/;

/** Parses decimal degrees as map apps copy them, latitude first. */
export function parsePosition(text: string): Position | undefined {
  const [, latText, lngText] = POSITION_PATTERN.exec(text.trim()) ?? [];
  if (!latText || !lngText) {
    return undefined;
  }
  const lat = Number(latText.replace(',', '.'));
  const lng = Number(lngText.replace(',', '.'));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export const siteFormSchema = z.object({
  name: nameSchema,
  position: z
    .string()
    .transform(parsePosition)
    .pipe(z.object({ lat: z.number(), lng: z.number() }, 'position_invalid')),
  radiusM: buildIntegerInputSchema(10, 5000, 'radius_invalid'),
});

export function formatIban(iban: string): string {
  return iban.replaceAll(/.{4}(?=.)/g, '$& ');
}

export function hasInvoiceDetails({ address, iban, taxNumber }: Organisation): boolean {
  return address !== null && iban !== null && taxNumber !== null;
}
