import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GRADES } from '../../domain/limits';
import { useAppearance } from '../../hooks/useAppearance';
import { useStores } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { AppText } from '../ui';
import { OptionTile } from './OptionTile';

export const GradePicker = memo(function GradePicker({ lineKey, selectedGrade }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { draft } = useStores();
  return (
    <View role="radiogroup" aria-label={t('entry.grade')} style={layout.columns}>
      {GRADES.map((grade) => {
        const color = grade === selectedGrade ? 'onPrimary' : 'text';
        const description = t(`grades.${grade}`);
        return (
          <OptionTile
            key={grade}
            label={`${t('grades.label', { grade })}, ${description}`}
            isSelected={grade === selectedGrade}
            selectedColor={colors.primary}
            onPress={() => draft.updateLine(lineKey, { grade })}
          >
            <AppText isFixed variant="title" color={color}>
              {grade}
            </AppText>
            <AppText isFixed variant="caption" color={color} align="center">
              {description}
            </AppText>
          </OptionTile>
        );
      })}
    </View>
  );
});
