import { getNetworkStateAsync } from 'expo-network';

import { createAndroidConnectivity } from './createAndroidConnectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ type: 'CELLULAR', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'NONE', isConnected: false, isInternetReachable: false }, false],
])('for the network state %j, isOnline is %s', async (networkState, expectedResult) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await createAndroidConnectivity().isOnline()).toBe(expectedResult);
});
