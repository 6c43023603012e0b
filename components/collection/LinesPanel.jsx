import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REVIEW_WEIGHT_KG } from '../../domain/limits';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText, ListPanel } from '../ui';
import { LineRow } from './LineRow';

/** Lists `lines` with their total weight. A line with a `reviewCode` is marked for a second look. */
export const LinesPanel = memo(function LinesPanel({ lines, totalKg }) {
  const { t } = useTranslation();
  return (
    <ListPanel>
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          warning={
            line.reviewCode && t(`summary.review.${line.reviewCode}`, { limit: REVIEW_WEIGHT_KG })
          }
        />
      ))}
      <View accessible style={[layout.wrappingRow, styles.total]}>
        <AppText variant="small" color="muted">
          {t('collection.totalWeight')}
        </AppText>
        <AppText variant="subtitle">{t('units.weight', { value: totalKg })}</AppText>
      </View>
    </ListPanel>
  );
});

const styles = StyleSheet.create({ total: { paddingVertical: SPACING.sm } });
