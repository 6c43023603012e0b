import { useSelector } from '@legendapp/state/react';
import { useMemo, useState } from 'react';

import { evaluateDraft } from '../domain/draft';
import { useCurrentRates } from './useCurrentRates';
import { useStoreField, useStores } from './useStores';

/**
 * Returns the draft with its points and errors. After the draft is saved or discarded, `isClosed`
 * is true and `draft` keeps its last value, so a screen stays drawn while it animates out.
 */
export function useDraft() {
  const openDraft = useStoreField('draft', 'draft');
  const rates = useCurrentRates();
  const [lastDraft, setLastDraft] = useState(openDraft);
  if (openDraft && openDraft !== lastDraft) setLastDraft(openDraft);

  const draft = openDraft ?? lastDraft;
  const evaluation = useMemo(() => evaluateDraft(draft.lines, rates), [draft.lines, rates]);
  return { draft, rates, evaluation, isClosed: !openDraft };
}

/** Tells whether a draft exists, without re-rendering as it is edited. */
export function useHasDraft() {
  const { state$ } = useStores().draft;
  return useSelector(() => state$.draft.get() !== null);
}
