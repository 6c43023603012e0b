import { StyleSheet } from 'react-native';

import { SPACING } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  columns: { flexDirection: 'row', gap: SPACING.xs },
  chipGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

export const LEFT_TO_RIGHT = { direction: 'ltr' };
export const STRUCK_THROUGH = { textDecorationLine: 'line-through' };
