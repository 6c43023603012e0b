import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESS_TIMING = { duration: 90 };

/** A Pressable that shrinks while pressed. Reanimated skips the timing under reduced motion. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <ScalingPressable
      role={role}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
