import { getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from '../platform/Connectivity';

export function createAndroidConnectivity(): Connectivity {
  return {
    async isOnline() {
      const { isInternetReachable } = await getNetworkStateAsync();
      return isInternetReachable === true;
    },
  };
}
