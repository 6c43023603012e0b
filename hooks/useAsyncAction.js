import { useRef, useState } from 'react';

/**
 * Tracks `action`, which resolves to an object with an optional `errorCode`.
 * `runAction` is ignored while an earlier call is pending.
 */
export function useAsyncAction(action, { onSuccess, onError } = {}) {
  const [state, setState] = useState({ isPending: false, errorCode: null });
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ isPending: true, errorCode: null });
    const result = await action();
    const errorCode = result?.errorCode ?? null;
    isPendingRef.current = false;
    setState({ isPending: false, errorCode });
    if (errorCode) onError?.(errorCode);
    else onSuccess?.(result);
  }

  return { ...state, runAction };
}
