import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePrivacyPage } from '../../hooks/usePrivacyPage';
import { useStoreState, useStores } from '../../hooks/useStores';
import { RADII, SPACING } from '../../styles/tokens';
import { ActionButton, ErrorCallout, ListRow } from '../ui';

const FEATURE_ICONS = { scan: 'qrcode-scan', weigh: 'scale', award: 'cloud-check-outline' };

export function SignInPanel() {
  const { t } = useTranslation();
  const openPrivacyPage = usePrivacyPage();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { session } = useStores();
  const { status, errorCode } = useStoreState('session');
  const canRetry = Boolean(errorCode) && errorCode !== 'session_expired';
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.features}>
        <ErrorCallout errorCode={errorCode} />
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            title={t(`signIn.${feature}.title`)}
            subtitle={t(`signIn.${feature}.text`)}
          />
        ))}
      </ScrollView>
      <ActionButton
        label={t(canRetry ? 'common.retry' : 'signIn.action')}
        isBusy={status === 'signingIn'}
        onPress={session.signIn}
      />
      <ActionButton variant="text" label={t('common.privacy')} onPress={openPrivacyPage} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    minHeight: '50%',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderTopStartRadius: RADII.header,
    borderTopEndRadius: RADII.header,
    backgroundColor: colors.card,
  },
  scroll: { flexGrow: 1 },
  features: { paddingHorizontal: SPACING.xs },
}));
