import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { RADII, SPACING } from '../../styles/tokens';

export function Panel({ isFeatured = false, style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.panel, isFeatured && styles.featured, style]} {...viewProps} />;
}

/** A Panel with a divider between its children. */
export function ListPanel({ children }) {
  const styles = useStyles();
  return (
    <Panel style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  featured: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.featureCard },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
}));
