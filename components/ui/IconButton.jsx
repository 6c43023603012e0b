import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { SIZES } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, onPress, color = 'muted', isBusy = false, style }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[layout.centered, styles.button, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={26} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
