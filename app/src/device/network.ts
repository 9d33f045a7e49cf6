import NetInfo from '@react-native-community/netinfo';

// By default NetInfo pings Google to see whether the internet is there.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports the present state, then each change. An unknown state counts as connected. */
export function onConnectivity(
  handler: (connected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(state =>
    handler(state.isConnected !== false),
  );
}
