import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { SnackbarContext } from '../../context/contexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppearance';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

const VISIBLE_DURATION_MS = 5000;

export function SnackbarHost({ children }) {
  const styles = useStyles();
  const bottom = useTabBarInset();
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message) => setSnackbar({ message }), []);
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timer = setTimeout(() => setSnackbar(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <View style={[styles.snackbar, { bottom }]}>
          <AppText role="alert" variant="bodyStrong" color="card">
            {snackbar.message}
          </AppText>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
