const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  keypadHeight: 365,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  keypadHeight: 216,
};

/** The variant in which scenes operate the app. */
export const BASE_VARIANT = { ...LARGE_PHONE, colorScheme: 'light', locale: 'en-US', fontScale: 1 };

const VARIANTS = {
  'light-390': BASE_VARIANT,
  'dark-390': { ...BASE_VARIANT, colorScheme: 'dark' },
  'large-text-390': { ...BASE_VARIANT, fontScale: 2 },
  'arabic-390': { ...BASE_VARIANT, locale: 'ar-EG' },
  'arabic-320': { ...BASE_VARIANT, ...SMALL_PHONE, locale: 'ar-EG' },
  'light-320': { ...BASE_VARIANT, ...SMALL_PHONE },
  'dark-320': { ...BASE_VARIANT, ...SMALL_PHONE, colorScheme: 'dark' },
};

/** Returns `[name, variant]` pairs: those named in VARIANTS (comma-separated), or all. */
export function getSelectedVariants() {
  const names = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  return names.map((name) => {
    if (name in VARIANTS) return [name, VARIANTS[name]];
    throw new Error(`VARIANTS must list some of ${Object.keys(VARIANTS).join()}; got ${name}`);
  });
}
