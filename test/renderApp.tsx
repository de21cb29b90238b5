import { act, render, screen, userEvent } from '@testing-library/react-native';

import type { Member } from '@/domain/types';
import type { Operation } from '@/sync/operations';

import { App } from '@/App';
import { SessionController } from '@/session/sessionController';
import { createAppStore } from '@/store';

import type { SeedData } from './fakeApi/database';

import { WORKER } from './factories';
import { FakeApi } from './fakeApi';
import { createFakePhone, type FakePhone } from './fakePhone';

export const API_ORIGIN = 'https://api.fallnah.test';

type Options = SeedData & {
  /** Runs before the app starts. */
  prepare?: (environment: { api: FakeApi; phone: FakePhone }) => void;
  /** Are in the outbox when the app starts. */
  queuedOperations?: Operation[];
  /** Null starts the app signed out. */
  signedInAs?: Member | null;
};

/** Runs action, then lets the promises and short timers that it starts complete. */
export async function runAndSettle(action: () => unknown, durationMs = 50) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function advanceTime(durationMs: number) {
  return runAndSettle(() => undefined, durationMs);
}

async function storeSession(
  api: FakeApi,
  phone: FakePhone,
  member: Member,
  queuedOperations: Operation[],
) {
  const controller = new SessionController(API_ORIGIN, phone.device, createAppStore());
  await controller.signIn(api.createSignInCode(member));
  await controller.enableUnlock();
  for (const operation of queuedOperations) {
    controller.userSession.outbox.enqueue(operation);
  }
  controller.userSession.close();
}

/** Renders the whole app on a fake phone against the fake API. */
export async function renderApp({
  prepare,
  queuedOperations = [],
  signedInAs = WORKER,
  ...seedData
}: Options = {}) {
  const api = new FakeApi(seedData);
  const phone = createFakePhone(api);
  if (signedInAs) {
    await storeSession(api, phone, signedInAs, queuedOperations);
  }
  prepare?.({ api, phone });

  async function startApp() {
    render(<App apiOrigin={API_ORIGIN} device={phone.device} />);
    await advanceTime(50);
  }

  /** Simulates process death, in which the app gets no chance to write, and a cold start. */
  async function restartApp() {
    phone.encryptedStorage.isDiskFull = true;
    screen.unmount();
    phone.encryptedStorage.isDiskFull = false;
    await startApp();
  }

  await startApp();
  return { api, phone, restartApp, user: userEvent.setup() };
}
