import { Text } from 'react-native';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../styles/tokens';

const SMALLER_VARIANTS = { display: 'headline', headline: 'title', title: 'bodyStrong' };

/**
 * @param {keyof TEXT_VARIANTS} [props.variant]
 * @param {string} [props.color] A key of the theme's colors.
 * @param {string} [props.tone] A key of the theme's tones. It takes precedence over `color`.
 * @param {'start' | 'center' | 'end'} [props.align]
 * @param {boolean} [props.isFixed] Limits the font scale, for text in a space that cannot grow.
 * @param {boolean} [props.isUserText] Takes the writing direction from the text, not the language.
 * @param {number} [props.shrinkAfter] Text with more characters than this uses the next smaller size.
 */
export function AppText({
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
  const { colors } = useAppearance();
  const styles = useStyles();
  const isLong = String(textProps.children).length > shrinkAfter;
  const colorStyle = { color: tone ? colors.tones[tone].text : colors[color] };
  return (
    <Text
      maxFontSizeMultiplier={isFixed ? MAX_FONT_SCALE.fixed : MAX_FONT_SCALE.body}
      style={[
        !isUserText && styles.translated,
        styles[isLong ? SMALLER_VARIANTS[variant] : variant],
        styles[align],
        colorStyle,
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createStyleHook(({ direction }) => ({
  ...TEXT_VARIANTS,
  translated: { writingDirection: direction },
  // React Native mirrors 'left' and 'right' in a right-to-left layout.
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
}));
