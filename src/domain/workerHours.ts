import type { CaseFile, Entry, Schemas } from './types';

import { toMonth } from './calendar';

export type WorkerHours = Schemas['CaseHoursResponse'];

/** Sums the entries of workerId in month per case, largest total first. */
export function sumWorkerHours(
  { casesById, entries }: { casesById: Map<string, CaseFile>; entries: Entry[] },
  workerId: string,
  month: string,
): WorkerHours {
  const minutesByCaseId = new Map<string, number>();
  for (const entry of entries) {
    if (entry.workerId === workerId && toMonth(entry.date) === month && !entry.deleted) {
      const minutes = minutesByCaseId.get(entry.caseId) ?? 0;
      minutesByCaseId.set(entry.caseId, minutes + entry.durationMinutes);
    }
  }
  const items = [...minutesByCaseId]
    .map(([caseId, minutes]) => ({
      caseId,
      caseName: casesById.get(caseId)?.name ?? null,
      minutes,
    }))
    .sort((a, b) => b.minutes - a.minutes);
  return { items, month, totalMinutes: items.reduce((total, { minutes }) => total + minutes, 0) };
}
