import { useSelector } from '@legendapp/state/react';

import { useCurrentTime } from './useCurrentTime';
import { useStores } from './useStores';

/** Returns the rate in force per waste type and re-renders when the rates change. */
export function useCurrentRates() {
  const { rates } = useStores();
  useSelector(rates.state$);
  // A scheduled rate can take effect at any moment.
  useCurrentTime(1000);
  return rates.getCurrentRates();
}
