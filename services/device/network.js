import NetInfo from '@react-native-community/netinfo';

// On iOS, NetInfo otherwise polls a Google URL. The API layer detects a silent connection through its own timeouts.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Also reports the current state. An unknown state (`isConnected: null`) counts as connected. */
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
