import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { useBottomInset, useTabBarInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../styles/tokens';

/**
 * A fixed `header`, scrolling content and a fixed `footer` of buttons.
 * `isOverlapping` goes with a GradientHeader that `isOverlapped`.
 */
export function ScreenLayout({
  header,
  footer,
  isOverlapping = false,
  hasTabBar = false,
  children,
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const contentPadding = {
    paddingTop: isOverlapping ? 0 : SPACING.md,
    paddingBottom: hasTabBar ? tabBarInset : bottomInset,
  };
  return (
    <View style={styles.screen}>
      {header}
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>{children}</ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
}));
