import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLineDetails } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING, WASTE_TYPE_ICONS } from '../../styles/tokens';
import { AppText, Icon, IconDisc } from '../ui';

/** One line of a draft or a collection. The weight, grade and points of a draft may be null. */
export function LineRow({ line, warning }) {
  const { t } = useTranslation();
  const details = formatLineDetails(line);
  return (
    <View accessible style={[layout.row, styles.row]}>
      <IconDisc name={WASTE_TYPE_ICONS[line.wasteType]} tone={line.wasteType} />
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <View style={layout.shrink}>
            <AppText variant="subtitle">{t(`wasteTypes.${line.wasteType}.name`)}</AppText>
            {details !== '' && (
              <AppText variant="small" color="muted">
                {details}
              </AppText>
            )}
          </View>
          {line.points !== null && (
            <AppText variant="subtitle">{t('units.shortPoints', { count: line.points })}</AppText>
          )}
        </View>
        {Boolean(warning) && (
          <View style={styles.warning}>
            <Icon name="alert-outline" size={16} color="warning" />
            <AppText variant="smallStrong" color="warning" style={layout.fill}>
              {warning}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
