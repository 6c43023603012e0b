import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/**
 * Returns an animated style that springs a view from `startOffset` points below its position.
 * A `dampingRatio` under 1 overshoots. Reanimated skips the spring under reduced motion.
 */
export function useEntranceStyle({ startOffset, dampingRatio }) {
  const offset = useSharedValue(startOffset);

  useEffect(() => {
    offset.set(withSpring(0, { duration: 250, dampingRatio }));
  }, [offset, dampingRatio]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
