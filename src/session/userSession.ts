import type { QueryClient } from '@tanstack/react-query';

import type { Device } from '@/device/types';
import type { EntryDraft } from '@/domain/entryForm';
import type { Credentials } from '@/domain/types';

import { type ApiClient, createApiClient } from '@/data/client';
import { createQueryClient } from '@/data/queryClient';
import { setOrganisationTimezone } from '@/domain/calendar';
import { persistQueryCache } from '@/sync/cachePersistence';
import { LiveConnection } from '@/sync/liveConnection';
import { Outbox } from '@/sync/outbox';
import { PersistentCollection } from '@/sync/persistentCollection';
import { ReplayQueue } from '@/sync/replayQueue';
import { TopicInvalidator } from '@/sync/topicInvalidator';
import { createWorkingSetStore, type WorkingSetStore } from '@/sync/workingSetStore';

import { maintainOutboxIndex } from './outboxIndex';
import { buildAccountId, buildStoreId } from './storeIds';
import { createReminderUpdater } from './unsentReminder';

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
export type UserSession = {
  api: ApiClient;
  close: () => void;
  drafts: PersistentCollection<EntryDraft>;
  outbox: Outbox;
  queryClient: QueryClient;
  /** Sync runs only while the app is unlocked and connected. */
  setSyncEnabled: (isEnabled: boolean) => void;
  /** Sends the queued records, then refetches what is on screen. */
  syncNow: () => Promise<void>;
  workingSetStore: WorkingSetStore;
};

type SessionOptions = {
  apiOrigin: string;
  credentials: Credentials;
  device: Device;
  onUnauthenticated: () => void;
};

export function openUserSession({
  apiOrigin,
  credentials,
  device,
  onUnauthenticated,
}: SessionOptions): UserSession {
  const { organisation, storageKey, token } = credentials;
  const { openStore } = device.encryptedStorage;
  const accountId = buildAccountId(credentials);
  setOrganisationTimezone(organisation.timezone);

  const api = createApiClient({
    adapter: device.network.httpAdapter,
    apiOrigin,
    onUnauthenticated,
    token,
  });
  const queryClient = createQueryClient();
  queryClient.mount();
  const outbox = new Outbox(openStore(buildStoreId(accountId, 'outbox'), storageKey));
  const drafts = new PersistentCollection<EntryDraft>(
    openStore(buildStoreId(accountId, 'drafts'), storageKey),
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  );
  const recordQueue = new ReplayQueue('records', { api, device, outbox, queryClient });
  const fileQueue = new ReplayQueue('files', { api, device, outbox, queryClient });
  const invalidator = new TopicInvalidator(queryClient);
  const liveConnection = new LiveConnection({
    apiOrigin,
    network: device.network,
    onChange: (topic) => invalidator.invalidateTopic(topic),
    onReady() {
      invalidator.invalidateAll();
      // The server is reachable again, so the queues need not wait for their backoff.
      void recordQueue.replayItems();
      void fileQueue.replayItems();
    },
    onUnauthenticated,
    token,
  });
  const updateReminder = createReminderUpdater(outbox, device.notifier);
  const subscriptions = [
    persistQueryCache(queryClient, openStore(buildStoreId(accountId, 'cache'), storageKey)),
    maintainOutboxIndex(outbox, device.plainStorage, accountId),
    outbox.subscribe(updateReminder),
  ];

  function setSyncEnabled(isEnabled: boolean): void {
    recordQueue.setEnabled(isEnabled);
    fileQueue.setEnabled(isEnabled);
    liveConnection.setEnabled(isEnabled);
    updateReminder();
  }

  return {
    api,
    close() {
      recordQueue.close();
      fileQueue.close();
      liveConnection.setEnabled(false);
      invalidator.cancelInvalidation();
      for (const unsubscribe of subscriptions) {
        unsubscribe();
      }
      queryClient.unmount();
      queryClient.clear();
    },
    drafts,
    outbox,
    queryClient,
    setSyncEnabled,
    async syncNow() {
      void fileQueue.replayItems();
      await recordQueue.replayItems();
      await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    },
    workingSetStore: createWorkingSetStore({ api, outbox, queryClient }),
  };
}
