import { use } from 'react';

import { SnackbarContext } from '../context/contexts';

/** @returns {(message: string) => void} */
export function useSnackbar() {
  return use(SnackbarContext);
}
