import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { layout, LEFT_TO_RIGHT } from '../../styles/layout';
import { FONTS, SPACING } from '../../styles/tokens';
import { AppText, Panel } from '../ui';

const CHART_HEIGHT = 140;
// The screen's padding, the panel's padding and its border, on both sides.
const HORIZONTAL_INSET = 2 * (SPACING.md + SPACING.md + 1);

/** Returns the size and theme props of a chart inside a ChartPanel. */
export function useChartProps() {
  const { colors } = useAppearance();
  const { width } = useWindowDimensions();
  return {
    width: width - HORIZONTAL_INSET,
    height: CHART_HEIGHT,
    legend: false,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.muted,
      series: [colors.primary],
      typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
    },
  };
}

/** Screen readers get `summary` instead of the chart. */
export function ChartPanel({ title, accessory, summary, footnote, children }) {
  return (
    <Panel style={styles.panel}>
      <View style={layout.wrappingRow}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {accessory}
      </View>
      <View accessible role="img" aria-label={summary} style={LEFT_TO_RIGHT}>
        <View aria-hidden>{children}</View>
      </View>
      {Boolean(footnote) && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.xxs, paddingBottom: SPACING.sm } });
