import { memo } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { IconSet } from '../../styles/icons';

const DIRECTIONAL_ICONS = new Set(['arrow-right', 'chevron-left', 'chevron-right', 'logout']);
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** A decorative glyph. `color` and `tone` are theme keys, as in AppText. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text', tone }) {
  const { colors, direction } = useAppearance();
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={tone ? colors.tones[tone].text : colors[color]}
      style={direction === 'rtl' && DIRECTIONAL_ICONS.has(name) ? MIRRORED : undefined}
    />
  );
});
