import { addEventListener, configure } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { Network } from '../types';

import { openWebSocket } from '../webSocket';

// By default NetInfo polls a Google URL to test reachability.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  httpAdapter: getAdapter('xhr'),
  openSocket: openWebSocket,
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
