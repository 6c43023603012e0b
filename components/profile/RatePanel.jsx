import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GRADES } from '../../domain/limits';
import { createStyleHook } from '../../hooks/useAppearance';
import { formatNumber } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING, WASTE_TYPE_ICONS } from '../../styles/tokens';
import { AppText, ListRow, Panel } from '../ui';

export function RatePanel({ rate: { wasteType, pointsPerKg, gradeMultipliers } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <ListRow
        icon={WASTE_TYPE_ICONS[wasteType]}
        tone={wasteType}
        title={t(`wasteTypes.${wasteType}.name`)}
        subtitle={t(`wasteTypes.${wasteType}.description`)}
      />
      <View style={layout.columns}>
        {GRADES.map((grade) => (
          <View key={grade} accessible style={[layout.fill, layout.centered, styles.cell]}>
            <AppText isFixed variant="caption" color="muted">
              {t('grades.label', { grade })}
            </AppText>
            <AppText isFixed variant="subtitle">
              {formatNumber(pointsPerKg * gradeMultipliers[grade])}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { gap: 0, paddingTop: SPACING.xxs },
  cell: { paddingVertical: 6, borderRadius: RADII.input, backgroundColor: colors.chip },
}));
