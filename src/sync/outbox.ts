import { v4 as generateUuid } from 'uuid';

import type { KeyValueStore } from '@/device/types';
import type { Entry } from '@/domain/types';

import { getCurrentInstant } from '@/domain/calendar';

import type { Operation } from './operations';

import { PersistentCollection } from './persistentCollection';

export type OutboxItem<Payload extends Operation = Operation> = {
  createdAt: string;
  /** Why the server refused the operation, if state is not `pending`. */
  errorCode?: string;
  id: string;
  operation: Payload;
  sequence: number;
  /** The server's version, if state is `conflict`. */
  serverEntry?: Entry;
  state: 'conflict' | 'failed' | 'pending';
};

/** Operations that the server has not acknowledged, in the order in which they were made. */
export class Outbox extends PersistentCollection<OutboxItem> {
  private lastSequence: number;

  constructor(store: KeyValueStore) {
    super(store, (a, b) => a.sequence - b.sequence);
    this.lastSequence = this.getAll().at(-1)?.sequence ?? 0;
  }

  /** Deletes the first of items last, so that an interruption leaves the others blocked by it. */
  deleteItems(items: OutboxItem[]): void {
    for (const item of [...items].reverse()) {
      this.delete(item.id);
    }
  }

  /** Returns once operation is stored. Throws if the disk is full. */
  enqueue(operation: Operation): void {
    this.lastSequence += 1;
    const id = generateUuid();
    this.set(id, {
      createdAt: getCurrentInstant(),
      id,
      operation,
      sequence: this.lastSequence,
      state: 'pending',
    });
  }

  retryItem({ createdAt, id, operation, sequence }: OutboxItem): void {
    this.set(id, { createdAt, id, operation, sequence, state: 'pending' });
  }
}
