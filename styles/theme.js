import { DARK_COLORS, LIGHT_COLORS } from './colors';

/**
 * @param {'light' | 'dark'} scheme
 * @param {'ltr' | 'rtl'} direction
 */
export function createTheme(scheme, direction) {
  return { scheme, direction, colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS };
}
