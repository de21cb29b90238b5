import type { CaseFile, LocalAppointment, LocalEntry, Member, Snapshot } from '@/domain/types';

import { indexById } from '@/domain/collections';

import type { OutboxItem } from './outbox';

import { mergeAppointments, mergeEntries } from './merge';

/** The snapshot as it will be once the server has accepted the outbox. */
export type WorkingSet = Omit<Snapshot, 'appointments' | 'entries'> & {
  appointments: LocalAppointment[];
  casesById: Map<string, CaseFile>;
  entries: LocalEntry[];
  isManager: boolean;
  membersById: Map<string, Member>;
  outboxItems: OutboxItem[];
};

/** Returns each queued entry's newest content, with the state of its first item, which blocks the rest. */
export function selectQueuedEntries(items: OutboxItem[]): LocalEntry[] {
  const entriesById = new Map<string, LocalEntry>();
  for (const { operation, state } of items) {
    if (operation.kind === 'entry') {
      const { entry } = operation;
      const syncState = entriesById.get(entry.id)?.syncState ?? state;
      // A refused deletion leaves the entry visible, marked with its state.
      entriesById.set(entry.id, {
        ...entry,
        deleted: entry.deleted && syncState === 'pending',
        syncState,
      });
    }
  }
  return [...entriesById.values()];
}

export function selectQueuedAppointments(items: OutboxItem[]): LocalAppointment[] {
  return items.flatMap(({ operation, state }) =>
    operation.kind === 'appointment' ? [{ ...operation.appointment, syncState: state }] : [],
  );
}

export function buildWorkingSet(snapshot: Snapshot, items: OutboxItem[]): WorkingSet {
  const withAppointments = mergeAppointments(snapshot, selectQueuedAppointments(items));
  // The totals need every queued version: only version 1 identifies an entry as new.
  const queuedVersions = items.flatMap(({ operation }) =>
    operation.kind === 'entry' ? [operation.entry] : [],
  );
  const merged = mergeEntries(withAppointments, [...queuedVersions, ...selectQueuedEntries(items)]);
  return {
    ...merged,
    casesById: indexById(merged.cases),
    isManager: merged.user.role !== 'worker',
    membersById: indexById(merged.members),
    outboxItems: items,
  };
}
