import { addEventListener, configure } from '@react-native-community/netinfo';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
// Jest has no XMLHttpRequest, without which getAdapter throws.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

it('disables the reachability requests to Google', () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s, ignoring reachability', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
