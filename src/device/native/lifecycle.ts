import { AppState, BackHandler, Platform } from 'react-native';

import type { AppLifecycle, AppStatus } from '../types';

/** Time for the activity to resume after a system prompt has returned its result. */
const RESUME_TIMEOUT_MS = 1000;
/** Longer than this behind a system prompt counts as having left the app. */
const PROMPT_TIMEOUT_MS = 60_000;

const listeners = new Set<(status: AppStatus) => void>();
let openPromptCount = 0;
let status = readStatus();
let statusChangedAtMs = Date.now();

function readStatus(): AppStatus {
  if (AppState.currentState === 'background') {
    return Platform.OS === 'android' && openPromptCount > 0 ? 'inactive' : 'background';
  }
  return AppState.currentState === 'active' ? 'active' : 'inactive';
}

function publishStatus(nextStatus: AppStatus): void {
  if (nextStatus === status) {
    return;
  }
  status = nextStatus;
  statusChangedAtMs = Date.now();
  for (const listener of listeners) {
    listener(nextStatus);
  }
}

AppState.addEventListener('change', () => {
  const isPromptOverdue = openPromptCount > 0 && Date.now() - statusChangedAtMs > PROMPT_TIMEOUT_MS;
  if (status === 'inactive' && isPromptOverdue) {
    publishStatus('background');
  }
  publishStatus(readStatus());
});

/** Android reports permission and unlock prompts as `background`; this reports them as `inactive`. */
export async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  openPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    setTimeout(() => {
      openPromptCount -= 1;
      publishStatus(readStatus());
    }, RESUME_TIMEOUT_MS);
  }
}

export const lifecycle: AppLifecycle = {
  getStatus: () => status,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
