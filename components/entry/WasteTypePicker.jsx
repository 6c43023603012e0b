import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WASTE_TYPES } from '../../domain/limits';
import { useAppearance } from '../../hooks/useAppearance';
import { useStores } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { WASTE_TYPE_ICONS } from '../../styles/tokens';
import { AppText, Icon } from '../ui';
import { OptionTile } from './OptionTile';

export const WasteTypePicker = memo(function WasteTypePicker({ lineKey, selectedWasteType }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { draft } = useStores();
  return (
    <View role="radiogroup" aria-label={t('entry.material')} style={layout.columns}>
      {WASTE_TYPES.map((wasteType) => {
        const isSelected = wasteType === selectedWasteType;
        const name = t(`wasteTypes.${wasteType}.name`);
        return (
          <OptionTile
            key={wasteType}
            label={name}
            isSelected={isSelected}
            selectedColor={colors.tones[wasteType].text}
            onPress={() => draft.updateLine(lineKey, { wasteType })}
          >
            <Icon
              name={WASTE_TYPE_ICONS[wasteType]}
              size={28}
              color="onPrimary"
              tone={isSelected ? undefined : wasteType}
            />
            <AppText
              isFixed
              adjustsFontSizeToFit
              numberOfLines={1}
              variant="smallStrong"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {name}
            </AppText>
          </OptionTile>
        );
      })}
    </View>
  );
});
