import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../DeviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host from its first use onwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // Not `isInternetReachable`: servers are often on a LAN or a VPN.
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null || isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
