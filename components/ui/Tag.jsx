import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Tag({ tone, icon, label, style }) {
  const backgroundColor = useAppearance().colors.tones[tone].fill;
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      <Icon name={icon} tone={tone} size={14} />
      <AppText isFixed variant="captionStrong" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
