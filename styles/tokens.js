export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const RADII = {
  input: 12,
  card: 18,
  button: 20,
  featureCard: 24,
  tabBar: 28,
  header: 32,
  pill: 999,
};

export const SIZES = { touchTarget: 48, button: 56, tabBar: 68, headerOverlap: 44 };

export const FONTS = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  bold: 'Rubik_700Bold',
};

/** Limits of the system font scale: `body` for content, `fixed` for bars that do not scroll. */
export const MAX_FONT_SCALE = { body: 2, fixed: 1.3 };

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  subtitle: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29 },
  headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 54 },
  hero: { fontFamily: FONTS.bold, fontSize: 56, lineHeight: 66 },
};

export const WASTE_TYPE_ICONS = {
  plastic: 'bottle-soda-classic',
  paper: 'package-variant',
  metal: 'database-outline',
  glass: 'bottle-wine',
};

export const STATUS_STYLES = {
  queued: { tone: 'warning', icon: 'clock-outline' },
  synced: { tone: 'success', icon: 'check' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  voided: { tone: 'neutral', icon: 'cancel' },
};
