import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../interfaces/network-monitor';

// By default NetInfo polls a Google URL to test reachability, which this app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
