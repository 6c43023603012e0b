import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseVoidReason } from '../../domain/collection';
import { MAX_VOID_REASON_LENGTH } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useStores } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { ChoiceChip, ConfirmSheet, TextField } from '../ui';
import { VoidNotice } from './VoidNotice';

const QUICK_REASONS = ['weight', 'material', 'recycler'];

function getReasonErrorKey(reason) {
  if (reason === '') return 'void.reasonRequired';
  return parseVoidReason(reason) === null ? 'void.reasonTooLong' : null;
}

export function VoidSheet({ collection, onClose }) {
  const { t } = useTranslation();
  const { detail } = useStores();
  const showSnackbar = useSnackbar();
  const [reasonText, setReasonText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = reasonText.trim();
  const reasonErrorKey = getReasonErrorKey(reason);

  const voiding = useAsyncAction(() => detail.voidCollection(collection.id, reason), {
    onSuccess: () => {
      showSnackbar(t('void.done'));
      onClose();
    },
  });

  function submitVoid() {
    setIsSubmitted(true);
    if (!reasonErrorKey) voiding.runAction();
  }

  return (
    <ConfirmSheet
      title={t('void.title')}
      text={t('void.text', { count: collection.totalPoints })}
      confirm={{
        variant: 'danger',
        label: t('void.action'),
        isBusy: voiding.isPending,
        onPress: submitVoid,
      }}
      cancelLabel={t('void.keep')}
      hasUnsavedText={reason !== ''}
      onClose={onClose}
    >
      <View role="radiogroup" style={layout.chipGroup}>
        {QUICK_REASONS.map((name) => t(`void.quickReasons.${name}`)).map((label) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() => setReasonText(label)}
          />
        ))}
      </View>
      <TextField
        label={t('void.reason')}
        error={
          isSubmitted && reasonErrorKey
            ? t(reasonErrorKey, { limit: MAX_VOID_REASON_LENGTH })
            : null
        }
        returnKeyType="done"
        value={reasonText}
        onChangeText={setReasonText}
      />
      <VoidNotice collection={collection} errorCode={voiding.errorCode} />
    </ConfirmSheet>
  );
}
