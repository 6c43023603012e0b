import { useStoreField } from './useStores';

/** Returns the signed-in agent, or null. */
export function useAgent() {
  return useStoreField('session', 'agent');
}
