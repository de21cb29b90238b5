import { InfiniteQueryObserver } from '@tanstack/react-query';

import type { Entry, Member } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchEntryPage } from '@/data/services/entries';
import { SessionController } from '@/session/sessionController';
import { createAppStore } from '@/store';
import { enqueueEntry } from '@/sync/entryQueue';
import { selectUnsentChanges } from '@/sync/unsentChanges';

import type { SeedData } from './fakeApi/database';

import { buildEntry, WORKER } from './factories';
import { FakeApi } from './fakeApi';
import { createFakePhone, type FakePhone } from './fakePhone';

/** The app's session and sync code on a fake phone, without React. */
export class HeadlessApp {
  readonly api: FakeApi;
  controller: SessionController;
  readonly phone: FakePhone;

  private unsubscribeFromDevice: () => void;
  private unsubscribeFromSnapshot: (() => void) | undefined;

  constructor(seedData: SeedData = {}) {
    this.api = new FakeApi(seedData);
    this.phone = createFakePhone(this.api);
  }

  get session() {
    return this.controller.userSession;
  }

  /** Queues the version after entry, as the editor does. */
  editEntry(entry: Entry, changes: Partial<Entry>) {
    return this.saveEntry({ ...entry, ...changes, version: entry.version + 1 });
  }

  getUnsentChanges() {
    return selectUnsentChanges(this.session.outbox.getAll());
  }

  getWorkingSet() {
    return this.session.workingSetStore.getWorkingSet();
  }

  /** Observes a case's entry pages, as its screen does, until the returned function is called. */
  observeEntryPages(caseId: string) {
    const { api, queryClient } = this.session;
    return new InfiniteQueryObserver(queryClient, {
      getNextPageParam: () => null,
      initialPageParam: null,
      queryFn: () => fetchEntryPage(api, caseId, { cursor: null }),
      queryKey: queryKeys.case(caseId, 'entries', 'all'),
    }).subscribe(() => undefined);
  }

  async restartProcess() {
    this.stopProcess();
    await this.startProcess();
  }

  saveEntry(fields: Partial<Entry> = {}) {
    const entry = buildEntry(fields);
    enqueueEntry(this.session.outbox, entry);
    return entry;
  }

  async signIn(member: Member) {
    if (this.session) {
      await this.controller.signOut('manual');
    }
    await this.controller.signIn(this.api.createSignInCode(member));
    await this.controller.enableUnlock();
    await this.observeSnapshot();
  }

  async startProcess() {
    this.controller = new SessionController(
      'https://api.fallnah.test',
      this.phone.device,
      createAppStore(),
    );
    this.unsubscribeFromDevice = this.controller.subscribeToDevice();
    await this.controller.restoreSession();
    await advanceClock();
    await this.observeSnapshot();
  }

  /** Simulates process death, in which the app gets no chance to write. */
  stopProcess() {
    this.phone.encryptedStorage.isDiskFull = true;
    this.unsubscribeFromSnapshot?.();
    this.unsubscribeFromDevice();
    this.phone.encryptedStorage.isDiskFull = false;
  }

  private async observeSnapshot() {
    this.unsubscribeFromSnapshot?.();
    this.unsubscribeFromSnapshot = this.session?.workingSetStore.subscribe(() => undefined);
    await advanceClock();
  }
}

/** Runs the pending promises and the timers that are due within durationMs. */
export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function startHeadlessApp(seedData: SeedData = {}, member = WORKER) {
  const app = new HeadlessApp(seedData);
  await app.startProcess();
  await app.signIn(member);
  return app;
}
