import type { Credentials } from '@/domain/types';

/** Includes the key id, because MMKV destroys a store that is written with another key. */
export function buildAccountId({ storageKeyId, user }: Credentials): string {
  return `${user.id}.${storageKeyId}`;
}

export function buildStoreId(accountId: string, name: 'cache' | 'drafts' | 'outbox'): string {
  return `${name}.${accountId}`;
}
