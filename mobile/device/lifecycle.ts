import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Each method returns the function that unsubscribes. */
export interface Lifecycle {
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  subscribeToNetworkAvailable(listener: () => void): () => void;
}

export function createNativeLifecycle(): Lifecycle {
  return {
    subscribeToForeground(listener) {
      // iOS reports "inactive" under a system dialog or Control Center, with the app still visible.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    subscribeToNetworkAvailable(listener) {
      // By default NetInfo probes a Google address. The app contacts only the agency's server.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      });
    },
  };
}
