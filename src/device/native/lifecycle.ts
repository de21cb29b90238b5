import { AppState, BackHandler, Platform } from 'react-native';

import type { AppLifecycle, AppStatus } from '../types';

/** Time for the activity to resume after a system prompt has returned its result. */
const RESUME_TIMEOUT_MS = 1000;
/** Longer than this behind a system prompt counts as having left the app. */
const PROMPT_TIMEOUT_MS = 60_000;

const listeners = new Set<(status: AppStatus) => void>();
let openPromptCount = 0;
/**
 * Set while a system prompt has paused the Android activity. It is compared on resume, because
 * JavaScript timers do not fire while the activity is paused.
 */
let resumeDeadlineMs: number | undefined;
let status = readStatus();

function readStatus(): AppStatus {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

function publishStatus(nextStatus: AppStatus): void {
  if (nextStatus === status) {
    return;
  }
  status = nextStatus;
  for (const listener of listeners) {
    listener(nextStatus);
  }
}

AppState.addEventListener('change', () => {
  const nextStatus = readStatus();
  if (Platform.OS === 'android' && nextStatus === 'background' && openPromptCount > 0) {
    resumeDeadlineMs = Date.now() + PROMPT_TIMEOUT_MS;
    publishStatus('inactive');
    return;
  }
  if (resumeDeadlineMs !== undefined && Date.now() > resumeDeadlineMs) {
    publishStatus('background');
  }
  resumeDeadlineMs = undefined;
  publishStatus(nextStatus);
});

/** Android reports permission and unlock prompts as `background`; this reports them as `inactive`. */
export async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  openPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    openPromptCount -= 1;
    if (resumeDeadlineMs !== undefined) {
      resumeDeadlineMs = Math.min(resumeDeadlineMs, Date.now() + RESUME_TIMEOUT_MS);
    }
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
