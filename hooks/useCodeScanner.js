import { useEffect, useRef, useState } from 'react';

import { parseScannedCode } from '../domain/recyclerCode';
import { useDevice } from './useDevice';
import { useStores } from './useStores';

const INVALID_NOTICE_DURATION_MS = 2500;

/** Reduces the camera's repeated callbacks to one `onRecyclerId` call per mount. */
export function useCodeScanner({ isPaused, onRecyclerId }) {
  const { lookup } = useStores();
  const { haptics } = useDevice();
  const [isInvalid, setIsInvalid] = useState(false);
  const hasScannedRef = useRef(false);
  const invalidTimerRef = useRef(null);

  useEffect(() => () => clearTimeout(invalidTimerRef.current), []);

  function showInvalidNotice() {
    if (invalidTimerRef.current === null) haptics.notifyError();
    clearTimeout(invalidTimerRef.current);
    setIsInvalid(true);
    invalidTimerRef.current = setTimeout(() => {
      invalidTimerRef.current = null;
      setIsInvalid(false);
    }, INVALID_NOTICE_DURATION_MS);
  }

  function handleBarcode({ data }) {
    if (isPaused || hasScannedRef.current) return;
    const recyclerId = parseScannedCode(data);
    if (recyclerId === null) {
      showInvalidNotice();
    } else if (!lookup.isCodeCoolingDown(recyclerId)) {
      hasScannedRef.current = true;
      haptics.notifyScan();
      onRecyclerId(recyclerId);
    }
  }

  return { isInvalid, handleBarcode };
}
