import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/data/client';
import type { Device } from '@/device/types';

import type { Outbox, OutboxItem } from '../outbox';

/** Files have their own queue, so that an upload never delays an entry. */
export type QueueName = 'files' | 'records';

export type SendContext = {
  api: ApiClient;
  device: Device;
  outbox: Outbox;
  queryClient: QueryClient;
};

export type OperationHandler<Payload> = {
  /** Whether operation must wait for unsentItem: an earlier item of its queue or any of the other. */
  dependsOn: (operation: Payload, unsentItem: OutboxItem) => boolean;
  queue: QueueName;
  /** Deletes what operation stored outside the outbox, after its item was sent or discarded. */
  releaseResources?: (operation: Payload, device: Device) => void;
  /** Sends operation, idempotently, and writes the result to the cache. */
  send: (operation: Payload, context: SendContext) => Promise<void>;
};
