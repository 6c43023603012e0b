import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../localization/format';
import { SPACING } from '../../styles/tokens';
import { AppText, Panel } from '../ui';

export function TotalsTile({ title, totals }) {
  const { t } = useTranslation();
  const weight = formatNumber(totals.totalKg);
  const collections = t('units.collections', { count: totals.collectionCount });
  const points = t('units.points', { count: totals.totalPoints });
  const weightLabel = t('units.weight', { value: totals.totalKg });
  return (
    <Panel
      accessible
      aria-label={`${title}: ${weightLabel}, ${collections}, ${points}`}
      style={styles.tile}
    >
      <AppText isFixed variant="small" color="muted">
        {title}
      </AppText>
      <View style={styles.weight}>
        <AppText isFixed variant="headline" shrinkAfter={6} style={styles.number}>
          {weight}
        </AppText>
        <AppText isFixed variant="smallStrong" color="muted">
          {t('units.kg')}
        </AppText>
      </View>
      <AppText isFixed variant="small">
        {collections}
      </AppText>
      <AppText isFixed variant="smallStrong" color="primary">
        {points}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingEnd: SPACING.xs },
  weight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xxs,
  },
  number: { lineHeight: 36 },
});
