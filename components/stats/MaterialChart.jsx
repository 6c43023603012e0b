import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { WASTE_TYPES } from '../../domain/limits';
import { useAppearance } from '../../hooks/useAppearance';
import { formatNumber } from '../../localization/format';
import { layout } from '../../styles/layout';
import { FONTS, SPACING } from '../../styles/tokens';
import { AppText } from '../ui';
import { ChartPanel, useChartProps } from './ChartPanel';

// Leaves room for the value above the tallest bar.
const AXIS_HEADROOM = 1.15;
const MIN_BAR_HEIGHT = 3;

export function MaterialChart({ kgByWasteType }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const chartProps = useChartProps();
  const data = WASTE_TYPES.map((wasteType) => ({
    wasteType,
    name: t(`wasteTypes.${wasteType}.name`),
    weightKg: kgByWasteType[wasteType],
  }));
  const maxKg = Math.max(1, ...data.map((entry) => entry.weightKg));
  const summary = data.map(
    (entry) => `${entry.name} ${t('units.weight', { value: entry.weightKg })}`,
  );

  function renderBar({ bar }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    return (
      <G key={bar.key}>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={Math.min(8, height / 2)}
          fill={colors.tones[bar.raw.wasteType].text}
        />
        <SvgText
          x={bar.x + bar.width / 2}
          y={top - 7}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fontSize={13}
          fill={colors.text}
        >
          {formatNumber(bar.value)}
        </SvgText>
      </G>
    );
  }

  return (
    <ChartPanel
      title={t('stats.byMaterial')}
      summary={summary.join(', ')}
      accessory={
        <AppText variant="small" color="muted">
          {t('stats.kgThisWeek')}
        </AppText>
      }
    >
      <BarChart
        {...chartProps}
        data={data}
        xKey="wasteType"
        yKey="weightKg"
        yDomain={[0, maxKg * AXIS_HEADROOM]}
        showXAxisLabels={false}
        showYAxisLabels={false}
        // Hidden labels still reserve their width unless they are empty.
        formatYLabel={() => ''}
        barWidthRatio={0.85}
        showHorizontalGridLines={false}
        renderBar={renderBar}
      />
      {/* On Android, SVG text is drawn letter by letter, which disconnects Arabic words. */}
      <View style={styles.labels}>
        {data.map(({ wasteType, name }) => (
          <AppText
            key={wasteType}
            isFixed
            variant="caption"
            color="muted"
            align="center"
            style={layout.fill}
          >
            {name}
          </AppText>
        ))}
      </View>
    </ChartPanel>
  );
}

// The row fills the space that BarChart reserves for its hidden labels.
const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    marginTop: -SPACING.xl,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
  },
});
