import { event, observable } from '@legendapp/state';

/** Follows the network state and whether the app is in the foreground. */
export function createConnectivity({ network, appState }) {
  /** A hint: the platform can report offline while requests succeed, and the reverse. */
  const isOnline$ = observable(true);
  const isForeground$ = observable(true);
  /** Fires when the app enters or leaves the foreground, and when the network changes. */
  const changed = event();
  let unsubscribers = [];

  function setOnline(isOnline) {
    isOnline$.set(isOnline);
    changed.fire();
  }

  // Network changes are not delivered while the app is suspended.
  async function readNetworkState() {
    const isOnline = await network.isConnected().catch(() => true);
    if (isOnline !== isOnline$.peek()) setOnline(isOnline);
  }

  function setForeground(isForeground) {
    if (isForeground === isForeground$.peek()) return;
    isForeground$.set(isForeground);
    changed.fire();
    if (isForeground) readNetworkState();
  }

  return {
    isOnline$,
    isForeground$,
    changed,

    /** Whether the app should contact the server without being asked to. */
    isActive: () => isOnline$.peek() && isForeground$.peek(),

    start() {
      unsubscribers = [network.subscribe(setOnline), appState.subscribe(setForeground)];
      isForeground$.set(appState.isForeground());
      readNetworkState();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
    },
  };
}
