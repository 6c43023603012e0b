import { createStyleHook } from '../../hooks/useAppearance';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { Touchable } from '../ui';

/** One of a row of equally wide radio buttons, filled with `selectedColor` while selected. */
export function OptionTile({ label, isSelected, selectedColor, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && { backgroundColor: selectedColor }]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACING.xxs / 2,
    borderRadius: RADII.card,
    backgroundColor: colors.chip,
  },
}));
