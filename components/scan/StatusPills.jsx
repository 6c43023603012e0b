import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { useStoreField, useStoreState } from '../../hooks/useStores';
import { joinParts } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText, Icon } from '../ui';

export function StatusPills() {
  const { t } = useTranslation();
  const today = useStoreField('stats', 'today');
  return (
    <View style={[layout.wrappingRow, useStyles().row]}>
      <Pill
        icon="scale"
        label={t('scan.today', { count: today.collectionCount, weight: today.totalKg })}
      />
      <SyncPill />
    </View>
  );
}

function SyncPill() {
  const { t } = useTranslation();
  const { isOnline, queuedCount, progress } = useStoreState('sync');
  if (progress) return <Pill isWarning icon="sync" label={t('sync.progress', progress)} />;
  if (isOnline && queuedCount === 0) return null;
  return (
    <Pill
      isWarning
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
      label={joinParts(
        !isOnline && t('sync.offline'),
        queuedCount > 0 && t('sync.queued', { count: queuedCount }),
      )}
    />
  );
}

function Pill({ icon, label, isWarning = false }) {
  const styles = useStyles();
  const contentColor = isWarning ? { tone: 'warning' } : { color: 'onDark' };
  return (
    <View style={[styles.pill, isWarning && styles.warning]}>
      <Icon name={icon} size={17} {...contentColor} />
      <AppText isFixed variant="smallStrong" style={layout.shrink} {...contentColor}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { columnGap: SPACING.xxs },
  pill: {
    flexShrink: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.cameraControl,
  },
  warning: { backgroundColor: colors.tones.warning.fill },
}));
