import NetInfo from '@react-native-community/netinfo';

import type { DeviceAdapters } from '../adapters';

/** React Native's WebSocket takes handshake headers as a third argument, which the DOM's type lacks. */
type NativeWebSocket = new (url: string, protocols: undefined, options: { headers: object }) => WebSocket;

// The default reachability probe calls a third party. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: DeviceAdapters['network'] = {
  subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  createSocket: (url, token) =>
    new (WebSocket as NativeWebSocket)(url, undefined, { headers: { Authorization: `Bearer ${token}` } }),
};
