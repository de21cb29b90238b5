import { AppState, BackHandler, Platform } from 'react-native';

import { lifecycle, runSystemPrompt } from '../lifecycle';

const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
let statuses = [];
lifecycle.subscribe((status) => statuses.push(status));

function setAppState(state) {
  AppState.currentState = state;
  handleAppStateChange(state);
}

/** Advances the clock without firing timers, as Android does for a paused activity. */
function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Returns whether the press was consumed. */
function subscribeAndPressBack(listener) {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  lifecycle.subscribeToBackButton(listener);
  const [, pressBack] = addEventListener.mock.lastCall;
  return pressBack();
}

beforeEach(() => {
  Platform.OS = 'android';
  setAppState('active');
  statuses = [];
});

it('reports leaving the app as background', () => {
  setAppState('background');

  expect(lifecycle.getStatus()).toBe('background');
});

it('reports an Android prompt as inactive', async () => {
  await runSystemPrompt(async () => {
    setAppState('background');
    advanceClock(30_000);
  });
  setAppState('active');

  expect(statuses).toEqual(['inactive', 'active']);
});

it('reports leaving the app directly after a prompt as background', async () => {
  await runSystemPrompt(async () => undefined);

  setAppState('background');

  expect(statuses).toEqual(['background']);
});

it('reports background on return if the prompt ended because the user left the app', async () => {
  await runSystemPrompt(async () => setAppState('background'));

  advanceClock(5000);
  setAppState('active');

  expect(statuses).toEqual(['inactive', 'background', 'active']);
});

it('reports background on return from a prompt that was open for over a minute', async () => {
  await runSystemPrompt(async () => {
    setAppState('background');
    advanceClock(61_000);
  });
  setAppState('active');

  expect(statuses).toEqual(['inactive', 'background', 'active']);
});

it('ends the exemption when a prompt rejects', async () => {
  await expect(runSystemPrompt(() => Promise.reject(new Error('cancelled')))).rejects.toThrow();

  setAppState('background');

  expect(statuses).toEqual(['background']);
});

it('exempts no prompt on iOS', async () => {
  Platform.OS = 'ios';

  await runSystemPrompt(async () => setAppState('background'));

  expect(statuses).toEqual(['background']);
});

it('reports the Back button to its listener', () => {
  const listener = jest.fn();

  subscribeAndPressBack(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('consumes the Back button while subscribed', () => {
  expect(subscribeAndPressBack(jest.fn())).toBe(true);
});
