import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network } from '@/contract/device';

// Android says "not connected" for a network of a kind that it cannot name, so only NONE counts.
const isOnline = ({ type }: NetworkState): boolean => type !== NetworkStateType.NONE;

export const phoneNetwork: Network = {
  isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  onChange: (listener) => void addNetworkStateListener((state) => listener(isOnline(state))),
};
