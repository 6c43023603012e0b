import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText, Panel } from '../ui';
import { GradePicker } from './GradePicker';
import { RemoveLineButton } from './RemoveLineButton';
import { WasteTypePicker } from './WasteTypePicker';
import { WeightField } from './WeightField';

export function LineEditor({ line, rate, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft } = useStores();
  return (
    <Panel onLayout={onLayout} style={styles.editor}>
      <WasteTypePicker lineKey={line.key} selectedWasteType={line.wasteType} />
      <View style={styles.descriptionRow}>
        <AppText isFixed variant="small" color="muted" style={layout.fill}>
          {joinParts(
            t(`wasteTypes.${line.wasteType}.description`),
            t('units.rate', { value: rate.pointsPerKg }),
          )}
        </AppText>
        <RemoveLineButton lineKey={line.key} wasteType={line.wasteType} />
      </View>
      <WeightField
        line={line}
        onChangeText={(weightText) => draft.updateLine(line.key, { weightText })}
      />
      <GradePicker lineKey={line.key} selectedGrade={line.grade} />
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  editor: { gap: SPACING.xs, padding: SPACING.sm, borderWidth: 2, borderColor: colors.primary },
  descriptionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
    marginEnd: -SPACING.xs,
  },
}));
