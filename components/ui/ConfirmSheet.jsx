import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

/** Asks a question. `confirm` holds the props of an ActionButton. */
export function ConfirmSheet({ text, confirm, cancelLabel, children, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="muted">{text}</AppText>
      {children}
      <ActionButton {...confirm} />
      <ActionButton
        variant="text"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
