import { ActivityIndicator } from 'react-native';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: { color: 'onPrimary' },
  outlined: { color: 'primary' },
  dashed: { color: 'primary' },
  text: { color: 'primary' },
  danger: { tone: 'error' },
  disabled: { color: 'muted' },
};

/** @param {'filled' | 'outlined' | 'dashed' | 'text' | 'danger'} [props.variant] */
export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  endIcon,
  isCompact = variant === 'text',
  isDisabled = false,
  isBusy = false,
  style,
}) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const shownVariant = isDisabled ? 'disabled' : variant;
  const contentColor = CONTENT_COLORS[shownVariant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[shownVariant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor.color ?? 'error']} />}
      {icon && !isBusy && <Icon name={icon} {...contentColor} />}
      <AppText
        isFixed
        variant={isCompact ? 'bodyStrong' : 'subtitle'}
        align="center"
        style={layout.shrink}
        {...contentColor}
      >
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} {...contentColor} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget },
  filled: { backgroundColor: colors.primary, boxShadow: `0 4px 10px ${colors.shadow}` },
  outlined: { borderWidth: 2, borderColor: colors.primary },
  dashed: { borderWidth: 2, borderColor: colors.primary, borderStyle: 'dashed' },
  text: { paddingHorizontal: SPACING.xs },
  danger: { backgroundColor: colors.tones.error.fill },
  disabled: { backgroundColor: colors.chip, borderWidth: 1, borderColor: colors.divider },
}));
