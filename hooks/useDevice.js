import { use } from 'react';

import { ServicesContext } from '../context/contexts';

export function useDevice() {
  return use(ServicesContext).device;
}
