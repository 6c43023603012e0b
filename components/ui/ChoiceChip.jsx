import { createStyleHook } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A radio button, or a plain button if `role` says so. */
export function ChoiceChip({
  label,
  icon,
  iconTone,
  isSelected,
  role = 'radio',
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && (
        <Icon name={icon} size={18} color={color} tone={isSelected ? undefined : iconTone} />
      )}
      <AppText variant="smallStrong" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
