import type { Entry, Schemas } from '@/domain/types';

import { type ApiClient, requireAcknowledgement } from '../client';

export async function putEntry(
  api: ApiClient,
  entryId: string,
  request: Schemas['EntryRequest'],
): Promise<Entry> {
  const { data } = await api.put<Entry>(`/entries/${entryId}`, request);
  return requireAcknowledgement(data, entryId);
}

export async function deleteEntry(
  api: ApiClient,
  entryId: string,
  version: number,
): Promise<Entry> {
  const { data } = await api.delete<Entry>(`/entries/${entryId}`, { params: { version } });
  return requireAcknowledgement(data, entryId);
}

export async function fetchEntryPage(
  api: ApiClient,
  caseId: string,
  params: { cursor: null | string; goalId?: string },
): Promise<Schemas['EntryPage']> {
  const { data } = await api.get<Schemas['EntryPage']>(`/cases/${caseId}/entries`, { params });
  return data;
}

export async function fetchEntryHistory(
  api: ApiClient,
  entryId: string,
): Promise<Schemas['EntryHistoryResponse']> {
  const { data } = await api.get<Schemas['EntryHistoryResponse']>(`/entries/${entryId}/history`);
  return data;
}
