import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { useBottomInset, useTabBarInset } from '../../hooks/useBottomInset';
import { RADII, SPACING } from '../../styles/tokens';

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
    paddingHorizontal: isOverlapping ? 0 : SPACING.md,
    paddingBottom: hasTabBar ? tabBarInset : bottomInset,
  };
  return (
    <View style={styles.screen}>
      {header}
      <ScrollView
        style={isOverlapping && styles.overlapping}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // Keeps the cards' corners round where they scroll out of view over the header.
  overlapping: {
    marginHorizontal: SPACING.md,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  content: { flexGrow: 1, gap: SPACING.sm },
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
}));
