import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../assets/logo.png';
import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui';

/** The logo and name on a gradient that extends under the rounded panel below it. */
export function BrandHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppearance();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <LinearGradient
      colors={colors.signInGradient}
      locations={[0, 0.55, 1]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[layout.centered, styles.hero, { paddingTop }]}
    >
      <View aria-hidden style={[layout.centered, styles.disc]}>
        <Image source={logo} style={styles.logo} />
      </View>
      <AppText isFixed role="heading" variant="headline" color="onDark" style={styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText isFixed color="onDark">
        {t('signIn.tagline')}
      </AppText>
    </LinearGradient>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hero: { flexGrow: 1, paddingBottom: RADII.header + SPACING.sm, marginBottom: -RADII.header },
  disc: {
    width: 96,
    height: 96,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerDecoration,
  },
  logo: { width: 64, height: 64 },
  name: { fontSize: 34, lineHeight: 42 },
}));
