import { useMemo } from 'react';

import { selectRatesAt } from '../domain/rates';
import { useCurrentTime } from './useCurrentTime';
import { useStoreField } from './useStores';

/** Returns the rate in force per waste type, within 1 s of a scheduled rate taking effect. */
export function useCurrentRates() {
  const rates = useStoreField('rates', 'rates');
  const now = useCurrentTime(1000);
  return useMemo(() => selectRatesAt(rates, now), [rates, now]);
}
