import type { Entry, Schemas, Snapshot } from '@/domain/types';

import { RequestError } from '@/domain/errors';

import { type ApiClient, requireAcknowledgement } from '../client';

export type TaggedSnapshot = Snapshot & { etag?: string };

function convertToEntries(columns: Schemas['EntryColumns']): Entry[] {
  const fields = Object.entries<unknown[]>(columns);
  return columns.id.map(
    (_, index) =>
      Object.fromEntries(fields.map(([name, values]) => [name, values[index]])) as Entry,
  );
}

/** Returns cachedSnapshot itself if the server reports it as unchanged. */
export async function fetchSnapshot(
  api: ApiClient,
  cachedSnapshot: TaggedSnapshot | undefined,
  signal: AbortSignal,
): Promise<TaggedSnapshot> {
  const { data, headers, status } = await api.get<Schemas['SnapshotResponse'] | string>(
    '/sync/snapshot',
    {
      headers: { 'If-None-Match': cachedSnapshot?.etag },
      signal,
      validateStatus: (code) => code === 200 || code === 304,
    },
  );
  if (status === 304 && cachedSnapshot) {
    return cachedSnapshot;
  }
  if (typeof data === 'string') {
    throw new RequestError('unreachable');
  }
  return { ...data, entries: convertToEntries(data.entries), etag: String(headers.etag) };
}

export async function postOfflineView(
  api: ApiClient,
  caseId: string,
  request: Schemas['OfflineViewRequest'],
): Promise<void> {
  const { data } = await api.post<Schemas['OfflineViewResponse']>(
    `/cases/${caseId}/views`,
    request,
  );
  requireAcknowledgement(data, request.id);
}
