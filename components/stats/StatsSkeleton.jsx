import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Panel, Skeleton, SkeletonBlock } from '../ui';

export function StatsSkeleton() {
  return (
    <Skeleton>
      <View style={layout.columns}>
        <SkeletonPanel blockHeight={72} style={layout.fill} />
        <SkeletonPanel blockHeight={72} style={layout.fill} />
      </View>
      <SkeletonPanel blockHeight={136} />
      <SkeletonPanel blockHeight={136} />
    </Skeleton>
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
