import { useLocales } from 'expo-localization';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { AppearanceContext } from '../context/contexts';
import { useStoreField } from '../hooks/useStores';
import { getDirection, i18next, resolveLanguage } from '../localization/translator';
import { layout } from '../styles/layout';
import { createTheme } from '../styles/theme';

/**
 * Applies the agent's appearance and language, or the phone's where the preference is 'system'.
 * The `direction` style mirrors the layout at once; I18nManager.forceRTL would need a restart.
 */
export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useStoreField('preferences', 'appearance');
  const language = resolveLanguage(useStoreField('preferences', 'language'), useLocales());
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const direction = getDirection(language);
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(scheme, direction, fontScale),
    [scheme, direction, fontScale],
  );
  const backgroundColor = theme.colors.page;

  useLayoutEffect(() => {
    i18next.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <AppearanceContext value={theme}>
      <View style={[layout.fill, { direction, backgroundColor }]}>{children}</View>
    </AppearanceContext>
  );
}
