/**
 * Calls `load` now, and again whenever the collections, the current day or the account change, or
 * one of `extraEvents` fires. Returns the function that ends the subscription.
 */
export function watchCollections({ services, activeAccount }, load, extraEvents = []) {
  const events = [services.collectionsChanged, services.dayWatcher.changed, ...extraEvents];
  const listener = () => load();
  const unsubscribers = [
    ...events.map((event) => event.on(listener)),
    activeAccount.onChange(listener),
  ];
  load();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
