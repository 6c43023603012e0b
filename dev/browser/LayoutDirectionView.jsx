import i18next, { dir as getDirection } from 'i18next';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

function subscribeToLanguage(listener) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** react-native-web takes the layout direction from a `dir` prop, not from the `direction` style. */
export function LayoutDirectionView({ children }) {
  const language = useSyncExternalStore(subscribeToLanguage, () => i18next.language ?? 'en');

  return (
    <View dir={getDirection(language)} lang={language} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
