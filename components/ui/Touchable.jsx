import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A Pressable that shrinks while pressed, or dims under reduced motion. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
});
