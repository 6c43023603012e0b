import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatError } from '../../localization/format';
import { SPACING } from '../../styles/tokens';
import { ActionButton } from './ActionButton';
import { StatusMessage } from './StatusMessage';

/** Fills a screen that has no content. `action` holds the props of an ActionButton. */
export function Placeholder({ action, ...messageProps }) {
  return (
    <View style={styles.placeholder}>
      <StatusMessage titleVariant="subtitle" {...messageProps} />
      {action && <ActionButton {...action} />}
    </View>
  );
}

export function FailurePlaceholder({ title, errorCode = 'storage_failed', onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Placeholder
      icon="alert-circle-outline"
      tone="error"
      title={title}
      text={formatError(errorCode)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
