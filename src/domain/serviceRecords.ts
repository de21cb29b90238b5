import { z } from 'zod';

import type { LocalEntry, Schemas } from './types';

import { toMonth } from './calendar';
import { nameSchema } from './text';

export type ServiceMonth = Schemas['ServiceMonthResponse'];
export type ServiceRecord = Schemas['ServiceRecordResponse'];
export type ServiceRow = Schemas['ServiceRow'];

export type CaseMonth = { caseId: string; month: string };

export const signerFormSchema = z.object({ signerName: nameSchema });

/** Identifies what a signature covers: a JSON object from entry id to version. */
export function serializeEntryVersions(rows: ServiceRow[]): string {
  return JSON.stringify(Object.fromEntries(rows.map((row) => [row.entryId, row.version])));
}

/** Returns the queued entries that will change the month's rows, also by moving out of it. */
export function selectBlockingEntries(
  queuedEntries: LocalEntry[],
  { caseId, month }: CaseMonth,
  unsignedRows: ServiceRow[],
): LocalEntry[] {
  const rowEntryIds = new Set(unsignedRows.map((row) => row.entryId));
  return queuedEntries.filter(
    (entry) =>
      rowEntryIds.has(entry.id) || (entry.caseId === caseId && toMonth(entry.date) === month),
  );
}

export function buildRecordFileName({ month, supplementNumber }: ServiceRecord): string {
  const suffix = supplementNumber > 0 ? `-Nachtrag-${supplementNumber}` : '';
  return `Leistungsnachweis-${month}${suffix}.pdf`;
}
