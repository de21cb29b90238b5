import type { Member } from '@/domain/types';

import { MANAGER, OTHER_WORKER, WORKER } from '@test/factories';
import { advanceClock, HeadlessApp } from '@test/headlessApp';

import { discardChange, keepLocalVersion, retryChange } from '../resolution';
import { getBaseVersion } from '../unsentChanges';

/** Each way, so that other commands happen before and after the server commits a request. */
export const LATENCY_MS = 100;

type SavedChange = {
  authorId: string;
  entryId: string;
  isDeletion: boolean;
  /** The author discarded this change or replaced it after the server refused it. */
  isWithdrawn: boolean;
  /** Unique for a save or an edit. */
  text: string;
};

function simulateLatency() {
  return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Two workers who share a phone, a manager on another one, and a record of what the workers saved. */
export class OutboxSimulation {
  readonly app = new HeadlessApp();
  /** Entries that got a response which lets later entries pass them. */
  readonly passableEntryIds = new Set<string>();
  readonly savedChanges: SavedChange[] = [];
  /** The texts that were on screen when a worker chose to replace them. */
  readonly seenTexts = new Set<string>();

  private textCount = 0;
  private user = WORKER;

  constructor() {
    const { network } = this.app.phone.device;
    const sendRequest = network.httpAdapter;
    network.httpAdapter = async (config) => {
      if (config.url.startsWith('/auth/')) {
        return this.app.api.handleRequest(config);
      }
      await simulateLatency();
      try {
        return await sendRequest(config);
      } catch (error) {
        if ([403, 409, 422, 500].includes(error.response?.status)) {
          this.passableEntryIds.add(config.url.split('/').at(-1));
        }
        throw error;
      } finally {
        await simulateLatency();
      }
    };
  }

  deleteEntry(index: number) {
    this.changeEntry(index, { deleted: true });
  }

  discardChange(index: number) {
    const change = this.pickRefusedChange(index);
    if (change) {
      this.withdrawChanges(change.items);
      discardChange(this.app.session, change, this.app.phone.device);
    }
  }

  /** Signs user in on a working network and returns what remains unsent. */
  async drainOutbox(user: Member) {
    this.app.api.clearFaults();
    this.app.phone.setConnected(true);
    await this.app.signIn(user);
    await advanceClock(2 * LATENCY_MS * (this.savedChanges.length + 2));
    return this.app.getUnsentChanges();
  }

  editAsManager(index: number) {
    const entry = pickItem([...this.app.api.database.entries.values()], index);
    if (entry && !entry.deleted) {
      this.app.api.editEntry(entry.id, {
        deleted: index % 5 === 0,
        text: this.generateText(MANAGER),
      });
    }
  }

  editEntry(index: number) {
    this.changeEntry(index, { text: this.generateText(this.user) });
  }

  async ensureSignedIn() {
    if (!this.app.session) {
      await this.app.signIn(this.user);
    }
  }

  injectFault(index: number) {
    const faults = [
      'lostResponse',
      'lostResponse',
      'timeout',
      'captivePortal',
      403,
      422,
      429,
      500,
      503,
    ];
    this.app.api.failNextRequest(
      index % 4 === 0 ? 'DELETE /entries' : 'PUT /entries',
      pickItem(faults, index),
    );
  }

  keepChange(index: number) {
    const change = this.pickRefusedChange(index);
    if (change?.state === 'conflict') {
      this.seenTexts.add(change.serverEntry.text);
      this.withdrawChanges(change.items);
      this.recordChange(change.operation.entry);
      keepLocalVersion(this.app.session, change);
    } else if (change) {
      retryChange(this.app.session, change);
    }
  }

  async lockAndUnlock(index: number) {
    this.app.phone.setAppStatus('background');
    await advanceClock((index % 3) * LATENCY_MS);
    this.app.phone.setAppStatus('active');
    await advanceClock();
  }

  restartProcess() {
    return this.app.restartProcess();
  }

  revokeSessions() {
    this.app.api.revokeSessions();
  }

  saveEntry() {
    this.recordChange(
      this.app.saveEntry({ text: this.generateText(this.user), workerId: this.user.id }),
    );
  }

  async switchUser() {
    this.user = this.user === WORKER ? OTHER_WORKER : WORKER;
    await this.app.signIn(this.user);
  }

  setConnectivity(index: number) {
    this.app.phone.setConnected(index % 3 !== 0);
  }

  private changeEntry(index: number, changes: object) {
    const entries = this.app.getWorkingSet()?.entries ?? [];
    const localEntry = pickItem(
      entries.filter(({ workerId }) => workerId === this.user.id),
      index,
    );
    if (!localEntry) {
      return;
    }
    const { syncState, ...entry } = localEntry;
    const failedChange = this.app
      .getUnsentChanges()
      .find(({ operation }) => syncState === 'failed' && operation.entry.id === entry.id);
    this.withdrawChanges(failedChange?.items ?? []);
    this.seenTexts.add(entry.text);
    const changedEntry = this.app.editEntry(entry, changes);
    // Deleting an entry whose creation was refused is a discard.
    const isDiscard = changedEntry.deleted && failedChange && getBaseVersion(failedChange) === 0;
    if (!isDiscard) {
      this.recordChange(changedEntry);
    }
  }

  private generateText(author: Member) {
    this.textCount += 1;
    return `Text ${this.textCount} by ${author.id}`;
  }

  private pickRefusedChange(index: number) {
    return pickItem(
      this.app.getUnsentChanges().filter(({ state }) => state !== 'pending'),
      index,
    );
  }

  private recordChange({ deleted, id, text }) {
    this.savedChanges.push({
      authorId: this.user.id,
      entryId: id,
      isDeletion: deleted,
      isWithdrawn: false,
      text,
    });
  }

  private withdrawChanges(items) {
    for (const savedChange of this.savedChanges) {
      savedChange.isWithdrawn ||= items.some(({ operation }) =>
        isResultOf(operation.entry, savedChange),
      );
    }
  }
}

export function isResultOf(entry, { entryId, isDeletion, text }: SavedChange) {
  return (
    entry.id === entryId && entry.deleted === isDeletion && (isDeletion || entry.text === text)
  );
}
