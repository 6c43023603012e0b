import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

export function TextField({ label, hint, error, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, scheme } = useAppearance();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallStrong">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={hint}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        placeholderTextColor={colors.muted}
        style={[styles.input, error && styles.invalid, style]}
        {...inputProps}
      />
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="smallStrong" color="error">
      {message}
    </AppText>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 17,
  },
  invalid: { borderColor: colors.error },
}));
