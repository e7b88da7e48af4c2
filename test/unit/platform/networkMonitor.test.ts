import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkMonitor } from '@/platform/phone/networkMonitor';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

// The states that NetworkModule.kt and NetworkModule.swift produce.
test.each([
  ['no network', { type: 'NONE', isConnected: false }, false, false],
  ['Wi-Fi', { type: 'WIFI', isConnected: true }, true, true],
  [
    'unvalidated Wi-Fi',
    { type: 'WIFI', isConnected: true, isInternetReachable: false },
    true,
    true,
  ],
  ['mobile data', { type: 'CELLULAR', isConnected: true }, true, false],
  ['a VPN on iOS', { type: 'UNKNOWN', isConnected: true }, true, false],
  ['an unlisted transport on Android', { type: 'UNKNOWN', isConnected: false }, true, false],
])('maps %s', async (_, state, isConnected, isWifi) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state as NetworkState);

  expect(await createNetworkMonitor().getStatus()).toEqual({ isConnected, isWifi });
});

test('forwards the loss of the network', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitState({ type: 'NONE', isConnected: false } as NetworkState);

  expect(listener).toHaveBeenCalledWith({ isConnected: false, isWifi: false });
});
