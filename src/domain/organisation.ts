import { z } from 'zod';

import type { Schemas } from './types';

import { buildIntegerInputSchema } from './numberInput';
import { buildOptionalTextSchema, buildRequiredTextSchema, nameSchema } from './text';

type FederalState = Organisation['state'];
export type Organisation = Schemas['OrganisationResponse'];
export type WelfareOffice = Schemas['WelfareOfficeResponse'];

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

export function formatIban(iban: string): string {
  return iban.replaceAll(/.{4}(?=.)/g, '$& ');
}

export function hasInvoiceDetails({ address, iban, taxNumber }: Organisation): boolean {
  return address !== null && iban !== null && taxNumber !== null;
}
