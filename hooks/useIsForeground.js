import { useSyncExternalStore } from 'react';

import { useDevice } from './useDevice';

export function useIsForeground() {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
