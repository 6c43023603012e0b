import { useSelector } from '@legendapp/state/react';

import { useStores } from './useStores';

/** Returns the rate in force per waste type and re-renders when the rates change. */
export function useCurrentRates() {
  const { rates } = useStores();
  useSelector(rates.state$);
  return rates.getCurrentRates();
}
