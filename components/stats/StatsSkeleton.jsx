import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { Panel, SkeletonBlock } from '../ui';

export function StatsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={layout.columns}>
        <SkeletonPanel blockHeight={72} style={layout.fill} />
        <SkeletonPanel blockHeight={72} style={layout.fill} />
      </View>
      <SkeletonPanel blockHeight={136} />
      <SkeletonPanel blockHeight={136} />
    </View>
  );
}

function SkeletonPanel({ blockHeight, style }) {
  return (
    <Panel style={style}>
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="100%" height={blockHeight} />
    </Panel>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.sm } });
