import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

// SQLite usually answers sooner, and drawing a skeleton first would only delay the content.
const SKELETON_DELAY_MS = 200;

/** Marks a read from SQLite as loading, and shows `children` if it takes long enough to notice. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {isShown && children}
    </View>
  );
}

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
  return (
    <Skeleton>
      <ListPanel>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[layout.row, styles.row]}>
            <SkeletonBlock width={40} height={40} radius={RADII.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={12} />
            </View>
            <SkeletonBlock width={48} height={18} />
          </View>
        ))}
      </ListPanel>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
  row: { paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
});
