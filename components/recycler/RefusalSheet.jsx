import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isRefused } from '../../domain/lookup';
import { useStoreState, useStores } from '../../hooks/useStores';
import { ActionButton, AppText, BottomSheet } from '../ui';

/** Ends the draft when its recycler's lookup answers late with blocked or not found. */
export function RefusalSheet({ recyclerId }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const lookup = useStoreState('lookup');
  const isFocused = useIsFocused();
  if (!isFocused || lookup.recyclerId !== recyclerId || !isRefused(lookup.status)) return null;
  return (
    <BottomSheet title={t(`recycler.${lookup.status}.title`)} onClose={draft.discardDraft}>
      <AppText color="muted">{t(`recycler.${lookup.status}.text`)}</AppText>
      <ActionButton label={t('recycler.rescan')} onPress={draft.discardDraft} />
    </BottomSheet>
  );
}
