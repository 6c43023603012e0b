import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStoreField, useStores } from '../../hooks/useStores';
import { formatMaskedId, isolateUserText } from '../../localization/format';
import { ActionButton, AppText, BottomSheet } from '../ui';

/** Offers a draft that outlived its screen. Only the Discard button deletes it. */
export function DraftRecoverySheet() {
  const { t } = useTranslation();
  const stores = useStores();
  const draft = useStoreField('draft', 'draft');
  const navigation = useNavigation();
  const recycler = isolateUserText(draft.recyclerName ?? formatMaskedId(draft.recyclerId));

  function resumeDraft() {
    stores.lookup.lookUpRecycler(draft.recyclerId);
    navigation.navigate('Entry');
  }

  return (
    <BottomSheet title={t('scan.recovery.title')} onClose={resumeDraft}>
      <AppText color="muted">{t('scan.recovery.text', { recycler })}</AppText>
      <ActionButton label={t('scan.recovery.resume')} onPress={resumeDraft} />
      <ActionButton
        variant="danger"
        label={t('entry.discard.action')}
        onPress={stores.draft.discardDraft}
      />
    </BottomSheet>
  );
}
