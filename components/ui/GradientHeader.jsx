import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `isOverlapped` extends the header under the first card; `isCollapsed` removes its padding. */
export function GradientHeader({ isOverlapped = false, isCollapsed = false, children }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const paddingTop = useSafeAreaInsets().top + (isCollapsed ? 0 : SPACING.xs);
  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.header,
        isOverlapped && styles.overlapped,
        isCollapsed && styles.collapsed,
        { paddingTop },
      ]}
    >
      <View style={styles.decoration} />
      {children}
    </LinearGradient>
  );
}

/** The large title of a top-level screen, with an optional `action` element at its end. */
export function HeaderTitle({ title, subtitle, action }) {
  return (
    <View style={[layout.row, useStyles().title]}>
      <View style={layout.fill}>
        <AppText isFixed role="heading" variant="headline" color="onDark">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText isFixed color="onDark">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

/** A back button, a centered title and an optional `action` element. */
export function HeaderBar({ title, titleVariant = 'title', action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        color="onDark"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        isFixed
        role="heading"
        variant={titleVariant}
        color="onDark"
        align="center"
        numberOfLines={1}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.barAction}>{action}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomStartRadius: RADII.header,
    borderBottomEndRadius: RADII.header,
  },
  overlapped: {
    paddingBottom: SPACING.md + SIZES.headerOverlap,
    marginBottom: -SIZES.headerOverlap,
  },
  collapsed: { paddingBottom: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  decoration: {
    position: 'absolute',
    top: -70,
    end: -50,
    width: 190,
    height: 190,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerDecoration,
  },
  title: { minHeight: SIZES.touchTarget + SPACING.xs, paddingTop: SPACING.xs },
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  barAction: { width: SIZES.touchTarget },
}));
