import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStoreField } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText, Icon, Touchable } from '../ui';

// iOS has no trait for the role 'tab', so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TAB_ICONS = {
  Collect: 'qrcode-scan',
  History: 'history',
  Stats: 'chart-bar',
  Profile: 'account-circle-outline',
};

export function FloatingTabs({ state, navigation }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const bottom = useBottomInset();
  const isOverCamera = state.routes[state.index].name === 'Collect';
  const unseenRejectionCount = useStoreField('sync', 'unseenRejectionCount');

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      {!isOverCamera && (
        <LinearGradient
          colors={[colors.clearPage, colors.page]}
          locations={[0, 0.4]}
          style={[styles.fade, { height: bottom + SIZES.tabBar + SPACING.md }]}
        />
      )}
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            rejectionCount={route.name === 'History' ? unseenRejectionCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

function TabButton({ name, isSelected, rejectionCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'muted';
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1 : 0.7, { duration: 250, dampingRatio: 0.6 }) }],
  }));
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        rejectionCount > 0 ? t('tabs.withRejections', { label, count: rejectionCount }) : label
      }
      onPress={onPress}
      style={[layout.fill, layout.centered]}
    >
      <Animated.View style={[styles.highlight, isSelected && styles.selected, springStyle]} />
      <View>
        <Icon name={TAB_ICONS[name]} color={color} size={24} />
        {rejectionCount > 0 && (
          <View style={[layout.centered, styles.count]}>
            <AppText variant="captionStrong" color="onPrimary" allowFontScaling={false}>
              {rejectionCount > 9 ? '9+' : rejectionCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText isFixed variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Fades out the content that scrolls behind the bar.
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  highlight: { position: 'absolute', inset: 0, borderRadius: RADII.tabBar - 6 },
  selected: { backgroundColor: colors.tones.primary.fill },
  count: {
    position: 'absolute',
    top: -SPACING.xxs,
    start: SPACING.md,
    width: 22,
    height: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
  },
}));
