import type { NetworkStatus } from "../../../apps/mobile/src/app/services/device";
import { switchStore } from "../persistent-switches";

function isOnline(): boolean {
  return navigator.onLine && switchStore.getState().network === "online";
}

export const browserNetworkStatus: NetworkStatus = {
  addListener(listener) {
    const notifyListener = () => listener(isOnline());
    const controller = new AbortController();
    const unsubscribe = switchStore.subscribe(notifyListener);
    window.addEventListener("online", notifyListener, { signal: controller.signal });
    window.addEventListener("offline", notifyListener, { signal: controller.signal });
    notifyListener();
    return () => {
      unsubscribe();
      controller.abort();
    };
  },
};

/** Makes requests to `serverUrl` fail while the network switch is "offline". */
export function blockRequestsWhileOffline(serverUrl: string): void {
  const browserFetch = window.fetch;
  window.fetch = (input, options) =>
    String(input).startsWith(serverUrl) && !isOnline()
      ? Promise.reject(new TypeError('The network switch is "offline"'))
      : browserFetch(input, options);
}
