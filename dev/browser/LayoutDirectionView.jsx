import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirection } from '../../localization/translator';

/** react-native-web takes the layout direction from a `dir` prop, not from the `direction` style. */
export function LayoutDirectionView({ children }) {
  const { language } = useTranslation().i18n;
  const direction = getDirection(language);

  // A modal is rendered outside this view's element, so it inherits from the document.
  useEffect(() => {
    document.dir = direction;
  }, [direction]);

  return (
    <View dir={direction} lang={language} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
