import { useSelector } from '@legendapp/state/react';
import { use } from 'react';

import { StoresContext } from '../context/contexts';

export function useStores() {
  return use(StoresContext);
}

/** Returns the whole state of the store `storeName` and re-renders when any of it changes. */
export function useStoreState(storeName) {
  return useSelector(useStores()[storeName].state$);
}

/** Returns one field of the store `storeName` and re-renders only when that field changes. */
export function useStoreField(storeName, fieldName) {
  return useSelector(useStores()[storeName].state$[fieldName]);
}
