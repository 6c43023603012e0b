import { use } from 'react';
import { StyleSheet } from 'react-native';

import { AppearanceContext } from '../context/contexts';

export function useAppearance() {
  return use(AppearanceContext);
}

/** Returns a hook for the StyleSheet of `createStyles(theme)`, which is built once per theme. */
export function createStyleHook(createStyles) {
  const stylesByTheme = new WeakMap();
  function getCachedStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  }
  return function useStyles() {
    return getCachedStyles(useAppearance());
  };
}
