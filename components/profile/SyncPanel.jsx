import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useStoreState, useStores } from '../../hooks/useStores';
import { formatRecentTime, formatError, joinParts } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { ActionButton, AppText, IconDisc, Panel } from '../ui';

function getDiscProps({ isOnline, queuedCount }) {
  if (!isOnline) return { name: 'cloud-off-outline', tone: 'warning' };
  if (queuedCount > 0) return { name: 'cloud-upload-outline', tone: 'warning' };
  return { name: 'cloud-check-outline', tone: 'primary' };
}

export function SyncPanel() {
  const { t } = useTranslation();
  const { sync } = useStores();
  const showSnackbar = useSnackbar();
  const now = useCurrentTime();
  const { isOnline, queuedCount, progress, lastSyncedAt } = useStoreState('sync');
  const syncing = useAsyncAction(sync.syncNow, {
    onSuccess: () => showSnackbar(t('sync.complete')),
    onError: (errorCode) => showSnackbar(formatError(errorCode)),
  });
  return (
    <Panel style={[layout.wrappingRow, styles.panel]}>
      <View accessible style={[layout.row, styles.status]}>
        <IconDisc size={44} {...getDiscProps({ isOnline, queuedCount })} />
        <View style={layout.shrink}>
          <AppText variant="subtitle">
            {progress
              ? t('sync.progress', progress)
              : joinParts(!isOnline && t('sync.offline'), t('sync.queued', { count: queuedCount }))}
          </AppText>
          <AppText variant="small" color="muted">
            {lastSyncedAt
              ? t('sync.lastSynced', { time: formatRecentTime(lastSyncedAt, now) })
              : t('sync.neverSynced')}
          </AppText>
        </View>
      </View>
      <ActionButton
        isCompact
        label={t('sync.action')}
        isBusy={syncing.isPending}
        onPress={syncing.runAction}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { rowGap: SPACING.sm },
  // The status takes nearly all spare width; the button grows only once it wraps to its own row.
  status: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
