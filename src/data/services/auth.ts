import type { Credentials, Schemas } from '@/domain/types';

import type { ApiClient } from '../client';

export async function exchangeCode(
  api: ApiClient,
  request: Schemas['ExchangeRequest'],
): Promise<Credentials> {
  const { data } = await api.post<Credentials>('/auth/exchange', request);
  return data;
}

export async function deleteSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/session');
}
