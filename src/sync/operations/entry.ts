import type { ApiClient } from '@/data/client';
import type { Entry } from '@/domain/types';

import { deleteEntry, putEntry } from '@/data/services/entries';
import { extractEntryValues } from '@/domain/entryForm';
import { RequestError } from '@/domain/errors';

import type { OperationHandler, SendContext } from './types';

import { cacheEntry } from '../entryCache';
import { selectEntryItems } from '../entryQueue';

/** Saves or deletes an entry. `entry` is the expected result, one version above its base. */
export type EntryOperation = { entry: Entry; kind: 'entry' };

/** Returns the server's version if error is a version conflict. */
export function getConflictingEntry(error: unknown): Entry | undefined {
  return error instanceof RequestError && error.status === 409
    ? (error.current as Entry | undefined)
    : undefined;
}

function sendEntry(api: ApiClient, entry: Entry): Promise<Entry> {
  const version = entry.version - 1;
  return entry.deleted
    ? deleteEntry(api, entry.id, version)
    : putEntry(api, entry.id, { ...extractEntryValues(entry), place: entry.place, version });
}

/**
 * Sends entry as confidential if a later queued version is. Colleagues would otherwise receive
 * the text and keep it for as long as that version takes to follow.
 */
async function sendWithStrictestConfidentiality(
  entry: Entry,
  { api, outbox }: SendContext,
): Promise<Entry> {
  const isConfidential = selectEntryItems(outbox.getAll(), entry.id).some(
    ({ operation }) => operation.entry.confidential,
  );
  if (isConfidential && !entry.confidential) {
    try {
      return await sendEntry(api, { ...entry, confidential: true });
    } catch (error) {
      // After a lost response, the server recognises only the unchanged request as a replay.
      if (!getConflictingEntry(error)) {
        throw error;
      }
    }
  }
  return sendEntry(api, entry);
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
  async send({ entry }, context) {
    try {
      await cacheEntry(context.queryClient, await sendWithStrictestConfidentiality(entry, context));
    } catch (error) {
      const serverEntry = getConflictingEntry(error);
      // "Keep server" then shows the server's version without a connection.
      if (serverEntry) {
        await cacheEntry(context.queryClient, serverEntry);
      }
      throw error;
    }
  },
};
