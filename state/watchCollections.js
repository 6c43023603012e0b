/**
 * Calls `load` now, and again whenever the collections, the current day or the account change.
 * Returns the function that ends the subscription.
 */
export function watchCollections({ services, activeAccount }, load) {
  const listener = () => load();
  const unsubscribers = [
    services.collectionsChanged.on(listener),
    services.dayWatcher.changed.on(listener),
    activeAccount.onChange(listener),
  ];
  load();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
