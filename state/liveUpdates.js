/**
 * Keeps the event socket connected while an agent is signed in and the app is in the foreground,
 * and refetches whatever an event names. The app works without it.
 */
export function followLiveUpdates({ services, activeAccount, session, rates }) {
  const { connectivity } = services;
  let disconnectSocket = null;

  function handleEvent(type) {
    // Events may have been missed before `ready`. After `unauthorized`, the HTTP answer decides.
    if (['ready', 'agent_changed', 'unauthorized'].includes(type)) session.refreshAgent();
    if (['ready', 'rates_changed'].includes(type)) rates.refreshRates();
  }

  // A socket from before a network change can be dead without ever reporting it.
  function reconnectSocket() {
    const account = activeAccount.get();
    disconnectSocket?.();
    disconnectSocket =
      account && connectivity.isActive()
        ? services.connectEventSocket({ getToken: account.getToken, onEvent: handleEvent })
        : null;
  }

  activeAccount.onChange(reconnectSocket);
  connectivity.changed.on(reconnectSocket);
}
