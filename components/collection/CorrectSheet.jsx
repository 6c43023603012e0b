import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { ConfirmSheet } from '../ui';
import { VoidNotice } from './VoidNotice';

export function CorrectSheet({ collection, onClose }) {
  const { t } = useTranslation();
  const { detail } = useStores();
  const navigation = useNavigation();
  const correction = useAsyncAction(
    () => detail.correctCollection(collection.id, t('correct.reason')),
    {
      onSuccess: () => {
        onClose();
        navigation.replace('Entry');
      },
    },
  );
  return (
    <ConfirmSheet
      title={t('correct.title')}
      text={t('correct.text')}
      confirm={{
        label: t('correct.confirm'),
        isBusy: correction.isPending,
        onPress: correction.runAction,
      }}
      onClose={onClose}
    >
      <VoidNotice collection={collection} errorCode={correction.errorCode} />
    </ConfirmSheet>
  );
}
