import { isRefusal, RequestError } from '@/domain/errors';

import type { QueueName, SendContext } from './operations/types';
import type { Outbox, OutboxItem } from './outbox';

import { calculateBackoffMs } from './backoff';
import { getHandler } from './operations';
import { getConflictingEntry } from './operations/entry';

/** After this many errors that are specific to one item, independent items are sent ahead of it. */
const MAX_BLOCKING_ERRORS = 5;

function buildRefusedItem(item: OutboxItem, error: RequestError): OutboxItem {
  const serverEntry = item.operation.kind === 'entry' ? getConflictingEntry(error) : undefined;
  return {
    ...item,
    errorCode: error.code,
    serverEntry,
    state: serverEntry ? 'conflict' : 'failed',
  };
}

/** Sends the outbox items of one queue in order, one at a time, and retries without limit. */
export class ReplayQueue {
  private readonly context: SendContext;
  private currentRun: Promise<void> | undefined;
  private isClosed = false;
  private isEnabled = false;
  private isRunRequested = false;
  private readonly name: QueueName;
  private readonly outbox: Outbox;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly itemErrorCounts = new Map<string, number>();

  constructor(name: QueueName, context: SendContext) {
    this.name = name;
    this.outbox = context.outbox;
    this.context = context;
    this.outbox.subscribe(() => void this.replayItems());
  }

  /** Ignores the response to the request in flight. The user's next session repeats it. */
  close(): void {
    this.isClosed = true;
    this.setEnabled(false);
  }

  /** Enabling starts a run. Disabling lets the request in flight finish. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.retryCount = 0;
    clearTimeout(this.retryTimer);
    void this.replayItems();
  }

  /** Resolves once no item can be sent for now. */
  replayItems(): Promise<void> {
    this.isRunRequested = true;
    // The run starts in a microtask, so it never sees the outbox in the middle of a change.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  private async runWhileRequested(): Promise<void> {
    let needsRetry = false;
    while (this.isRunRequested) {
      this.isRunRequested = false;
      needsRetry = await this.sendAvailableItems();
    }
    this.currentRun = undefined;
    clearTimeout(this.retryTimer);
    if (needsRetry && this.isEnabled) {
      this.retryTimer = setTimeout(
        () => void this.replayItems(),
        calculateBackoffMs(this.retryCount),
      );
      this.retryCount += 1;
    }
  }

  /** Returns whether an item hit a transient error. */
  private async sendAvailableItems(): Promise<boolean> {
    const deferredIds = new Set<string>();
    let hasChangedRecords = false;
    for (let item = this.findNextItem(deferredIds); item; item = this.findNextItem(deferredIds)) {
      // This pass covers every change so far, including those that it made itself.
      this.isRunRequested = false;
      try {
        await this.sendItem(item);
        hasChangedRecords ||= item.operation.kind !== 'caseView';
        this.retryCount = 0;
      } catch (error) {
        deferredIds.add(item.id);
        if (this.countItemErrors(item, error) < MAX_BLOCKING_ERRORS) {
          break;
        }
      }
    }
    if (hasChangedRecords) {
      // Restarts the reads that the handlers cancelled, and refreshes server-computed totals.
      void this.context.queryClient.invalidateQueries();
    }
    return deferredIds.size > 0;
  }

  private findNextItem(deferredIds: Set<string>): OutboxItem | undefined {
    if (!this.isEnabled) {
      return undefined;
    }
    const items = this.outbox.getAll();
    const unsentItems = items.filter((item) => getHandler(item.operation).queue !== this.name);
    for (const item of items) {
      const { dependsOn, queue } = getHandler(item.operation);
      if (queue !== this.name) {
        continue;
      }
      const isSendable = item.state === 'pending' && !deferredIds.has(item.id);
      if (isSendable && !unsentItems.some((unsentItem) => dependsOn(item.operation, unsentItem))) {
        return item;
      }
      unsentItems.push(item);
    }
    return undefined;
  }

  /** Removes item or marks it as refused. Rejects on a transient error. */
  private async sendItem(item: OutboxItem): Promise<void> {
    const handler = getHandler(item.operation);
    try {
      await handler.send(item.operation, this.context);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (this.ownsItem(item)) {
        this.outbox.set(item.id, buildRefusedItem(item, error));
      }
      return;
    }
    if (this.ownsItem(item)) {
      this.outbox.delete(item.id);
      handler.releaseResources?.(item.operation, this.context.device);
    }
  }

  /** False if item was discarded during its request, or a later session may have opened the store. */
  private ownsItem(item: OutboxItem): boolean {
    return !this.isClosed && this.outbox.get(item.id) !== undefined;
  }

  /**
   * Returns how often item got a 500 or made its handler throw. Returns 0 for any other error,
   * which would equally affect the items behind it.
   */
  private countItemErrors(item: OutboxItem, error: unknown): number {
    if (error instanceof RequestError && error.status !== 500) {
      return 0;
    }
    const errorCount = (this.itemErrorCounts.get(item.id) ?? 0) + 1;
    this.itemErrorCounts.set(item.id, errorCount);
    return errorCount;
  }
}
