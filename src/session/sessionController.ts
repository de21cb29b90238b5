import { onlineManager } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';

import type { AppStatus, Device, Unsubscribe } from '@/device/types';
import type { Credentials } from '@/domain/types';
import type { AppStore } from '@/store';

import { createApiClient } from '@/data/client';
import { deleteSession, exchangeCode } from '@/data/services/auth';
import { REMINDER_IDS } from '@/domain/reminders';
import { i18n } from '@/i18n';
import { connectivityActions } from '@/store/connectivity';
import { selectIsPasscodeOffered, sessionActions, type SignOutReason } from '@/store/session';
import { selectUnsentChanges } from '@/sync/unsentChanges';

import { readUnsentCount } from './outboxIndex';
import { buildAccountId, buildStoreId } from './storeIds';
import { promptForSecret } from './unlockPrompt';
import { openUserSession, type UserSession } from './userSession';

// Also the installation marker: an iOS keychain item survives a reinstall, this key does not.
const ACCOUNT_ID_KEY = 'account-id';

/** Sign-in, lock and sign-out. Holds the secrets, which stay out of the Redux store. */
export class SessionController {
  /** Stays open while the app is locked, so that the screens keep their state. */
  userSession: undefined | UserSession;

  private accountId: null | string = null;
  private readonly apiOrigin: string;
  /** Lets the server recognise a repeated exchange whose first response was lost. */
  private attemptId = generateUuid();
  private readonly device: Device;
  private isPromptDue = true;
  private isPromptOpen = false;
  private readonly store: AppStore;
  private unsavedCredentials: Credentials | undefined;

  constructor(apiOrigin: string, device: Device, store: AppStore) {
    this.apiOrigin = apiOrigin;
    this.device = device;
    this.store = store;
  }

  subscribeToDevice(): Unsubscribe {
    const unsubscribeFromLifecycle = this.device.lifecycle.subscribe((status) =>
      this.handleAppStatus(status),
    );
    const unsubscribeFromNetwork = this.device.network.subscribe((isConnected) => {
      this.store.dispatch(connectivityActions.setConnected(isConnected));
      this.updateSyncEnabled();
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromNetwork();
      this.userSession?.close();
    };
  }

  async restoreSession(): Promise<void> {
    this.accountId = await this.device.plainStorage.getItem(ACCOUNT_ID_KEY);
    this.store.dispatch(this.accountId ? sessionActions.lock() : sessionActions.signOut(null));
    this.handleAppStatus(this.device.lifecycle.getStatus());
  }

  async signIn(code: string): Promise<void> {
    const api = createApiClient({
      adapter: this.device.network.httpAdapter,
      apiOrigin: this.apiOrigin,
    });
    this.unsavedCredentials = await exchangeCode(api, { attemptId: this.attemptId, code });
    // With the same attemptId, the server would accept the spent code again after a sign-out.
    this.attemptId = generateUuid();
    this.store.dispatch(sessionActions.startEnrolment());
  }

  /** Rejects if the user cancels. The code is spent by then, so the credentials stay for a retry. */
  async enableUnlock(): Promise<void> {
    const credentials = this.unsavedCredentials;
    if (!credentials) {
      return;
    }
    await this.device.keychain.writeSecret(JSON.stringify(credentials), i18n.t('auth.promptTitle'));
    this.accountId = buildAccountId(credentials);
    await this.device.plainStorage.setItem(ACCOUNT_ID_KEY, this.accountId);
    this.unsavedCredentials = undefined;
    this.completeUnlock(credentials);
    this.handleAppStatus(this.device.lifecycle.getStatus());
  }

  lockApp(): void {
    if (this.store.getState().session.status === 'unlocked') {
      this.store.dispatch(sessionActions.lock());
      this.updateSyncEnabled();
    }
  }

  async unlockApp(): Promise<void> {
    // On Android, a prompt that is requested in the background blocks every later keychain call.
    if (this.isPromptOpen || this.device.lifecycle.getStatus() !== 'active') {
      return;
    }
    this.isPromptDue = false;
    this.isPromptOpen = true;
    const result = await promptForSecret(this.device);
    this.isPromptOpen = false;
    if (!result || this.store.getState().session.status !== 'locked') {
      return;
    }

    const isFinalCancellation =
      result.status === 'cancelled' && selectIsPasscodeOffered(this.store.getState());
    if (result.status === 'success') {
      this.completeUnlock(JSON.parse(result.secret) as Credentials);
    } else if (result.status === 'missing' || isFinalCancellation) {
      await this.signOut('unlockFailed');
    } else {
      this.store.dispatch(sessionActions.recordFailedUnlock());
    }
  }

  /** Deletes the credentials and the cache. Outbox and drafts stay, encrypted, for the same user. */
  async signOut(reason: SignOutReason): Promise<void> {
    const { accountId, device, userSession } = this;
    this.accountId = null;
    this.userSession = undefined;
    this.store.dispatch(sessionActions.signOut(reason));
    userSession?.close();
    if (userSession && reason !== 'revoked') {
      // Without a connection the server's session expires unused, since its token is deleted here.
      deleteSession(userSession.api).catch(() => undefined);
    }
    if (accountId) {
      device.encryptedStorage.eraseStore(buildStoreId(accountId, 'cache'));
    }
    await Promise.all([
      device.plainStorage.removeItem(ACCOUNT_ID_KEY),
      device.keychain.deleteSecret(),
      ...REMINDER_IDS.map((id) => device.notifier.cancel(id)),
    ]);
  }

  async getUnsentCount(): Promise<number> {
    if (this.userSession) {
      return selectUnsentChanges(this.userSession.outbox.getAll()).length;
    }
    return this.accountId ? readUnsentCount(this.device.plainStorage, this.accountId) : 0;
  }

  private completeUnlock(credentials: Credentials): void {
    this.userSession ??= this.openSession(credentials);
    this.store.dispatch(sessionActions.unlock());
    this.updateSyncEnabled();
  }

  private openSession(credentials: Credentials): UserSession {
    const userSession = openUserSession({
      apiOrigin: this.apiOrigin,
      credentials,
      device: this.device,
      onUnauthenticated: () => {
        // A late 401 for an earlier session must not sign the current user out.
        if (this.userSession === userSession) {
          void this.signOut('revoked');
        }
      },
    });
    return userSession;
  }

  private handleAppStatus(appStatus: AppStatus): void {
    if (appStatus === 'background') {
      this.isPromptDue = true;
      this.lockApp();
    } else if (this.isPromptDue && this.store.getState().session.status === 'locked') {
      void this.unlockApp();
    }
  }

  private updateSyncEnabled(): void {
    const { connectivity, session } = this.store.getState();
    const isEnabled = connectivity.isConnected && session.status === 'unlocked';
    // Going online refetches the active queries, so they refresh after an unlock too.
    onlineManager.setOnline(isEnabled);
    this.userSession?.setSyncEnabled(isEnabled);
  }
}
