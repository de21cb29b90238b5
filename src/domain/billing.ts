import type { Schemas } from './types';

export type BillingEntry = Schemas['BillingEntryResponse'];
export type BillingLine = Schemas['BillingLineResponse'];
export type Invoice = Schemas['InvoiceResponse'];
export type InvoiceDetail = Schemas['InvoiceDetailResponse'];
export type Payment = Schemas['PaymentResponse'];
export type Position = Schemas['PositionResponse'];

export function sumAmountCents(items: { amountCents: number }[]): number {
  return items.reduce((total, { amountCents }) => total + amountCents, 0);
}

/** False for a line that has only undocumented appointments or hours outside a period. */
export function isBillable(line: BillingLine): boolean {
  return line.positions.length > 0;
}

export function selectReviewedLines(lines: BillingLine[]): BillingLine[] {
  return lines.filter((line) => line.reviewed);
}

/** Replaces each line by the last of replacements that has its case and month. */
export function replaceLines(lines: BillingLine[], replacements: BillingLine[]): BillingLine[] {
  const latestFirst = [...replacements].reverse();
  return lines.map(
    (line) =>
      latestFirst.find(({ caseId, month }) => caseId === line.caseId && month === line.month) ??
      line,
  );
}

/** Whether invoice is issued and not cancelled, so that it accepts payments and a cancellation. */
export function isPayable({ status }: Invoice): boolean {
  return status !== 'draft' && status !== 'cancelled';
}

/** Returns the part of payment above the open amount; 0 if its id is already recorded. */
export function calculateExcessCents(
  invoice: InvoiceDetail,
  payment: Schemas['PaymentRequest'],
): number {
  // After a lost response, openCents already accounts for the payment that is being repeated.
  const isRecorded = invoice.payments.some(({ id }) => id === payment.id);
  return isRecorded ? 0 : Math.max(payment.amountCents - invoice.openCents, 0);
}

/** The name is German in every app language, like the PDF. */
export function buildInvoiceFileName({ kind, number }: Invoice): string {
  return `${kind === 'cancellation' ? 'Stornorechnung' : 'Rechnung'}-${number ?? ''}.pdf`;
}
