import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from './connectivity';

export const phoneConnectivity: Connectivity = {
  watch(onChange) {
    const report = ({ isConnected = false }: NetworkState) => onChange(isConnected);
    const subscription = addNetworkStateListener(report);

    // A listener hears only of changes.
    void getNetworkStateAsync().then(report);

    return () => subscription.remove();
  },
};
