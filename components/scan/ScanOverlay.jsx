import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../../hooks/useAppearance';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { useStoreField } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { SIZES, SPACING } from '../../styles/tokens';
import { Callout } from '../ui';
import { AwardBanner } from './AwardBanner';
import { StatusPills } from './StatusPills';

/** Lays out today's totals, the sync state and the award banner above `children`. */
export function ScanOverlay({ children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  const paddingBottom = useTabBarInset();
  const isClockWrong = useStoreField('sync', 'isClockWrong');
  const lastSaved = useStoreField('draft', 'lastSaved');
  return (
    // A flattened view is no stacking context, so the camera would be drawn behind the background.
    <View collapsable={false} style={[layout.fill, styles.overlay, { paddingTop, paddingBottom }]}>
      {/* Keeps the light status bar readable over a bright camera image. */}
      <LinearGradient
        colors={[colors.scrim, colors.clearScrim]}
        style={[styles.statusBarShade, { height: paddingTop + SIZES.touchTarget }]}
      />
      <StatusPills />
      {isClockWrong && <Callout text={t('sync.clockWrong')} />}
      {lastSaved && <AwardBanner key={lastSaved.collection.id} {...lastSaved} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  statusBarShade: { position: 'absolute', top: 0, start: 0, end: 0 },
});
