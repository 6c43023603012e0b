import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { ListPanel } from './Panel';

export function SkeletonBlock({ width, height, radius = RADII.input }) {
  const backgroundColor = useAppearance().colors.divider;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}

export function SkeletonList({ rowCount }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListPanel>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[layout.row, { paddingVertical: SPACING.md }]}>
            <SkeletonBlock width={40} height={40} radius={RADII.pill} />
            <View style={[layout.fill, { gap: SPACING.xs }]}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={12} />
            </View>
            <SkeletonBlock width={48} height={18} />
          </View>
        ))}
      </ListPanel>
    </View>
  );
}
