import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/device/network';

export function createExpoNetworkMonitor(): NetworkMonitor {
  const isOnline = createStore(() => true);
  const updateState = ({ isConnected }: NetworkState): void =>
    isOnline.setState(isConnected !== false);
  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);
  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
