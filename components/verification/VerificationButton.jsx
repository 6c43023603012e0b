import { useTranslation } from 'react-i18next';

import { useStoreState, useStores } from '../../hooks/useStores';
import { ActionButton } from '../ui';

const START_LABEL_KEYS = {
  not_started: 'verification.start',
  declined: 'verification.start',
  open: 'verification.resume',
};

/** Opens the provider's page where `gateState` allows it, and otherwise checks the status. */
export function VerificationButton({ gateState }) {
  const { t } = useTranslation();
  const { verification } = useStores();
  const { isStarting, isChecking } = useStoreState('verification');
  const startLabelKey = START_LABEL_KEYS[gateState];
  if (startLabelKey) {
    return (
      <ActionButton
        label={t(startLabelKey)}
        isBusy={isStarting}
        onPress={verification.startVerification}
      />
    );
  }
  return (
    <ActionButton
      label={t('verification.check')}
      isBusy={isChecking}
      onPress={verification.checkStatus}
    />
  );
}
