import { useEffect, useState } from 'react';

import { useStores } from './useStores';

const LOADING = { status: 'loading', collection: null };

/** Follows one saved collection. `status` is 'loading', 'ready' or 'failed'. */
export function useCollection(collectionId) {
  const { detail } = useStores();
  const [result, setResult] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () => detail.watchCollection(collectionId, setResult),
    [detail, collectionId, attemptCount],
  );

  return { ...result, reload: () => setAttemptCount(attemptCount + 1) };
}
