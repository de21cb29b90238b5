import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Entry, Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { deleteEntry, putEntry } from '@/data/services/entries';
import { extractEntryValues } from '@/domain/entryForm';

import type { OperationHandler } from './types';

import { mergeEntries } from '../merge';
import { updateSnapshot } from '../snapshot';

/** Saves or deletes an entry. `entry` is the expected result, one version above its base. */
export type EntryOperation = { entry: Entry; kind: 'entry' };

async function updateEntryPages(queryClient: QueryClient, savedEntry: Entry): Promise<void> {
  const queryKey = queryKeys.case(savedEntry.caseId, 'entries');
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<InfiniteData<Schemas['EntryPage']>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((entry) => (entry.id === savedEntry.id ? savedEntry : entry)),
        })),
      },
  );
}

export const entryHandler: OperationHandler<EntryOperation> = {
  dependsOn({ entry }, { operation, state }) {
    // A refused appointment must not keep its documentation on the phone.
    if (operation.kind === 'appointment') {
      return state === 'pending' && operation.appointment.id === entry.appointmentId;
    }
    return operation.kind === 'entry' && operation.entry.id === entry.id;
  },
  queue: 'records',
  async send({ entry }, { api, queryClient }) {
    const baseVersion = entry.version - 1;
    const savedEntry = entry.deleted
      ? await deleteEntry(api, entry.id, baseVersion)
      : await putEntry(api, entry.id, {
          ...extractEntryValues(entry),
          place: entry.place,
          version: baseVersion,
        });
    await updateSnapshot(queryClient, (snapshot) => mergeEntries(snapshot, [savedEntry]));
    await updateEntryPages(queryClient, savedEntry);
  },
};
