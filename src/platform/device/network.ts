import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkGateway } from '../adapters';
import { openWebSocket } from '../webSocket';

export function createNetworkGateway(): NetworkGateway {
  // On iOS, NetInfo would otherwise poll a Google URL for `isInternetReachable`, which is unused.
  configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request) => fetch(request),
    openSocket: openWebSocket,
    // An unknown state counts as connected, so that requests are still attempted.
    watchConnection: (onChange) => addEventListener((state) => onChange(state.isConnected ?? true)),
  };
}
