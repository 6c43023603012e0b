import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStores } from './useStores';

/**
 * Returns to Scan once the draft is closed. Going back (button, swipe or Android back) discards a
 * draft without input, and sets `isAskingToDiscard` for a draft with input.
 */
export function useDraftExit({ draft, isClosed }) {
  const navigation = useNavigation();
  const stores = useStores();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const hasInput = draft.lines.some((line) => line.weightText !== '');

  usePreventRemove(hasInput && !isClosed, () => setIsAskingToDiscard(true));

  useEffect(() => {
    if (hasInput || isClosed) return undefined;
    return navigation.addListener('beforeRemove', () => stores.draft.discardDraft());
  }, [navigation, stores, hasInput, isClosed]);

  useEffect(() => {
    if (isClosed) navigation.popTo('Tabs', { screen: 'Collect' });
  }, [navigation, isClosed]);

  return {
    isAskingToDiscard: isAskingToDiscard && !isClosed,
    keepDraft: () => setIsAskingToDiscard(false),
  };
}
