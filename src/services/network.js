import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Only a hint that it is worth trying: a connection doesn't mean that the server is in reach. */
  onConnected(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};
