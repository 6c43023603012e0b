import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay, joinParts } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui';

export function DayHeading({ dayStart, totalKg, totalPoints, now }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrappingRow, styles.heading]}>
      <AppText role="heading" variant="subtitle">
        {formatDay(dayStart, now)}
      </AppText>
      <AppText variant="small" color="muted">
        {joinParts(
          t('units.weight', { value: totalKg }),
          t('units.shortPoints', { count: totalPoints }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xxs },
});
