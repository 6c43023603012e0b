import { View } from 'react-native';

import { getInitial } from '../../domain/collection';
import { useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SIZE_VARIANTS = {
  small: { size: 36, textVariant: 'bodyStrong' },
  medium: { size: 64, textVariant: 'headline' },
  large: { size: 88, textVariant: 'display' },
};

/** Shows the first letter of `name`, or a person icon if the name is unknown. */
export function InitialAvatar({ name, variant, isOnHeader = false }) {
  const { colors } = useAppearance();
  const { size, textVariant } = SIZE_VARIANTS[variant];
  const color = isOnHeader ? 'avatarText' : 'onPrimary';
  const backgroundColor = isOnHeader ? colors.onDark : colors.primary;
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {name ? (
        <AppText variant={textVariant} color={color} allowFontScaling={false}>
          {getInitial(name)}
        </AppText>
      ) : (
        <Icon name="account-outline" color={color} size={size / 2 + 4} />
      )}
    </View>
  );
}
