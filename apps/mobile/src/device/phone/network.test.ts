import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it("turns off NetInfo's requests to a third party", () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expected);
});

it("sends the socket's token in a header instead of the URL", () => {
  Object.assign(globalThis, { WebSocket: jest.fn() });
  network.createSocket('wss://tendero.example.com/live', 'secret');
  expect(WebSocket).toHaveBeenCalledWith('wss://tendero.example.com/live', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});
