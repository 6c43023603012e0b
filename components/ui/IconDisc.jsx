import { memo } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { layout } from '../../styles/layout';
import { Icon } from './Icon';

const ICON_TO_DISC_RATIO = 0.55;

export const IconDisc = memo(function IconDisc({ name, tone = 'primary', size = 40 }) {
  const backgroundColor = useAppearance().colors.tones[tone].fill;
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={name} tone={tone} size={Math.round(size * ICON_TO_DISC_RATIO)} />
    </View>
  );
});
