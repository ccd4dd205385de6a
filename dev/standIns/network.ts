import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/device/network';

export interface NetworkStandIn extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createNetworkStandIn(): NetworkStandIn {
  const isOnline = createStore(() => true);
  return {
    isOnline: isOnline.getState,
    subscribe: isOnline.subscribe,
    setOnline: (value) => isOnline.setState(value),
  };
}
