import NetInfo from "@react-native-community/netinfo";
import type { NetworkStatus } from "../app/services/device";

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google URL on iOS. `configure` also removes all listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isInternetReachable` is always false without polling. `isConnected` is null while unknown.
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
