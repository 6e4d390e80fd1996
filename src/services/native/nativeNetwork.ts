import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

export const nativeNetwork: NetworkService = {
  sendRequest: (request, signal) => fetch(request, { signal }),
  openSocket: (url) => new WebSocket(url),
  onConnectionChange(handler) {
    // NetInfo's reachability check polls a Google URL. The app probes its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
  },
};
