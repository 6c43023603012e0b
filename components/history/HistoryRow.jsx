import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getMainWasteType, isCounted } from '../../domain/collection';
import { createStyleHook } from '../../hooks/useAppearance';
import {
  formatMaskedRecycler,
  formatNumber,
  formatPointsChange,
  formatStatusReason,
  formatTime,
  isolateLeftToRight,
  joinParts,
} from '../../localization/format';
import { layout, STRUCK_THROUGH } from '../../styles/layout';
import { RADII, SPACING, WASTE_TYPE_ICONS } from '../../styles/tokens';
import { StatusTag } from '../collection/StatusTag';
import { AppText, Divider, IconDisc } from '../ui';

function getNotice(collection, t) {
  if (collection.status === 'rejected') return formatStatusReason(collection);
  return collection.voidRefusalCode ? t('void.refused') : formatPointsChange(collection);
}

/** One collection. `isFirst` and `isLast` round the corners of its day's group. */
export const HistoryRow = memo(function HistoryRow({
  collection,
  filteredWasteType,
  isFirst,
  isLast,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, status, totalKg, totalPoints, capturedAt } = collection;
  const wasteType = filteredWasteType ?? getMainWasteType(collection);
  const recycler = formatMaskedRecycler(collection);
  const details = joinParts(formatTime(capturedAt), t('units.weight', { value: totalKg }));
  const notice = getNotice(collection, t);
  const labelParts = [
    recycler,
    t(`wasteTypes.${wasteType}.name`),
    details,
    t('units.points', { count: totalPoints }),
    t(`statuses.${status}`),
    notice,
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Collection', { collectionId: id })}
      style={({ pressed }) => [
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        pressed && styles.pressed,
      ]}
    >
      {!isFirst && <Divider />}
      <View style={[layout.row, styles.content]}>
        <IconDisc name={WASTE_TYPE_ICONS[wasteType]} tone={wasteType} />
        <View style={layout.fill}>
          <AppText variant="subtitle">{recycler}</AppText>
          <AppText variant="small" color="muted">
            {details}
          </AppText>
          {notice && (
            <AppText variant="caption" color={status === 'rejected' ? 'error' : 'warning'}>
              {notice}
            </AppText>
          )}
        </View>
        <View style={styles.result}>
          <AppText
            isFixed
            variant="subtitle"
            color={isCounted(collection) ? 'primary' : 'muted'}
            style={!isCounted(collection) && STRUCK_THROUGH}
          >
            {isolateLeftToRight(`+${formatNumber(totalPoints)}`)}
          </AppText>
          <StatusTag status={status} />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.sm,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
  pressed: { backgroundColor: colors.chip },
  content: { paddingVertical: SPACING.sm },
  result: { alignItems: 'flex-end', gap: 2 },
}));
