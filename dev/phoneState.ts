import type { AppStatus, PermissionName, UnlockMethod, Unsubscribe } from '@/device/types';
import type { Coordinates } from '@/domain/coordinates';

const STORAGE_KEY = 'phone-state';

export type PhoneState = Record<PermissionName, 'denied' | 'granted'> & {
  appStatus: AppStatus;
  network: 'offline' | 'online';
  /** Null makes every location request fail. */
  position: Coordinates | null;
  /** Takes effect on the next start. */
  textScale: '1' | '1.5' | '2';
  unlockMethod: 'none' | UnlockMethod;
  unlockResult: 'cancelled' | 'failed' | 'success';
};

type PhoneEvents = PhoneState & { link: string; scan: string };

const events = new EventTarget();

export const DEFAULT_PHONE_STATE: PhoneState = {
  appStatus: 'active',
  camera: 'granted',
  location: 'granted',
  network: 'online',
  notifications: 'granted',
  position: { lat: 51.5256, lng: 7.4592 },
  textScale: '1',
  unlockMethod: 'face',
  unlockResult: 'success',
};

// A reload is a cold start: the settings persist, and the app is in the foreground.
let state: PhoneState = {
  ...DEFAULT_PHONE_STATE,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PhoneState>),
  appStatus: 'active',
};

function emitPhoneEvent(name: string, detail: unknown): void {
  events.dispatchEvent(new CustomEvent(name, { detail }));
}

export function subscribeToPhone<Name extends keyof PhoneEvents>(
  name: Name,
  listener: (value: PhoneEvents[Name]) => void,
): Unsubscribe {
  const controller = new AbortController();
  events.addEventListener(
    name,
    (event) => listener((event as CustomEvent<PhoneEvents[Name]>).detail),
    { signal: controller.signal },
  );
  return () => controller.abort();
}

export function getPhoneState(): PhoneState {
  return state;
}

export const phoneControls = {
  openLink: (url: string): void => emitPhoneEvent('link', url),
  scanCode: (value: string): void => emitPhoneEvent('scan', value),
  setState(changes: Partial<PhoneState>): void {
    state = { ...state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    for (const [name, value] of Object.entries(changes)) {
      emitPhoneEvent(name, value);
    }
  },
};
