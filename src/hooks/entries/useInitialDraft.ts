import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { Appointment, Entry } from '@/domain/types';
import type { WorkingSet } from '@/sync/overlay';

import { getCurrentInstant, MINUTE_MS } from '@/domain/calendar';
import { findLastPlace } from '@/domain/entries';
import {
  buildAppointmentValues,
  buildBlankValues,
  DURATION_STEP_MINUTES,
  type EntryDraft,
  extractEntryValues,
  findAppointmentDraft,
} from '@/domain/entryForm';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from '../sync/useWorkingSet';
import { useDefaultCaseId } from './useCaseOptions';

/** What the entry editor starts from. */
export type EntrySource =
  | { appointment: Appointment }
  | { caseId?: string; date?: string }
  | { draft: EntryDraft }
  | { entry: Entry };

function getQuarterHourStart(): string {
  return new Date(Date.now() - (Date.now() % (DURATION_STEP_MINUTES * MINUTE_MS))).toISOString();
}

function buildDraft(
  source: EntrySource,
  { entries, user }: WorkingSet,
  defaultCaseId: string,
): EntryDraft {
  const updatedAt = getCurrentInstant();
  if ('draft' in source) {
    return source.draft;
  }
  if ('entry' in source) {
    const { id, version, workerId } = source.entry;
    return {
      baseVersion: version,
      entryId: id,
      updatedAt,
      values: extractEntryValues(source.entry),
      workerId,
    };
  }
  const newEntry = { baseVersion: 0, entryId: generateUuid(), updatedAt, workerId: user.id };
  if ('appointment' in source) {
    const { appointment } = source;
    const values = buildAppointmentValues(appointment, findLastPlace(entries, appointment.caseId));
    return { ...newEntry, values };
  }
  const { caseId = defaultCaseId } = source;
  const values = buildBlankValues(caseId, findLastPlace(entries, caseId), getQuarterHourStart());
  return { ...newEntry, values: { ...values, date: source.date ?? values.date } };
}

/** The stored draft for source if there is one, otherwise a new, unstored draft. */
export function useInitialDraft(source: EntrySource): EntryDraft {
  const { drafts } = useUserSession();
  const workingSet = useWorkingSet();
  const defaultCaseId = useDefaultCaseId();
  const [initialDraft] = useState(() => {
    const newDraft = buildDraft(source, workingSet, defaultCaseId);
    const storedDraft =
      'appointment' in source
        ? findAppointmentDraft(drafts.getAll(), source.appointment.id)
        : drafts.get(newDraft.entryId);
    return storedDraft ?? newDraft;
  });
  return initialDraft;
}
