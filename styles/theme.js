import { DARK_COLORS, LIGHT_COLORS } from './colors';

/**
 * @param {'light' | 'dark'} scheme
 * @param {'ltr' | 'rtl'} direction
 * @param {number} fontScale The system's font scale.
 */
export function createTheme(scheme, direction, fontScale) {
  return { scheme, direction, fontScale, colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS };
}
