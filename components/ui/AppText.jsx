import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../styles/tokens';

const SMALLER_VARIANTS = { display: 'headline', headline: 'title', title: 'bodyStrong' };

// Android applies `maxFontSizeMultiplier` to the font size only, so the lines would keep growing.
function getFixedSizeStyle(style, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const factor = Math.min(fontScale, MAX_FONT_SCALE.fixed);
  return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}

/**
 * @param {keyof TEXT_VARIANTS} [props.variant]
 * @param {string} [props.color] A key of the theme's colors.
 * @param {string} [props.tone] A key of the theme's tones. It takes precedence over `color`.
 * @param {'start' | 'center' | 'end'} [props.align]
 * @param {boolean} [props.isFixed] Limits the font scale, for text in a space that cannot grow.
 * @param {boolean} [props.isUserText] Takes the writing direction from the text, not the language.
 * @param {number} [props.shrinkAfter] Text with more characters than this uses the next smaller size.
 */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align = 'start',
  isFixed = false,
  isUserText = false,
  shrinkAfter = Infinity,
  style,
  ...textProps
}) {
  const { colors, fontScale } = useAppearance();
  const styles = useStyles();
  const isLong = String(textProps.children).length > shrinkAfter;
  const colorStyle = { color: tone ? colors.tones[tone].text : colors[color] };
  const textStyle = [
    !isUserText && styles.translated,
    styles[isLong ? SMALLER_VARIANTS[variant] : variant],
    styles[align],
    colorStyle,
    style,
  ];
  return (
    <Text
      allowFontScaling={!isFixed}
      maxFontSizeMultiplier={MAX_FONT_SCALE.body}
      style={[textStyle, isFixed && getFixedSizeStyle(textStyle, fontScale)]}
      {...textProps}
    />
  );
});

const useStyles = createStyleHook(({ direction }) => ({
  ...TEXT_VARIANTS,
  translated: { writingDirection: direction },
  // React Native mirrors 'left' and 'right' in a right-to-left layout.
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
}));
