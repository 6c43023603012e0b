import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';

import { formatDate, formatNumber } from '../../localization/format';
import { Tag } from '../ui';
import { ChartPanel, useChartProps } from './ChartPanel';

// Gives an all-zero series an axis with whole-number ticks.
const MIN_AXIS_KG = 4;

const TREND_STYLES = {
  up: { tone: 'primary', icon: 'trending-up' },
  down: { tone: 'warning', icon: 'trending-down' },
  same: { tone: 'neutral', icon: 'trending-neutral' },
  none: { tone: 'neutral', icon: 'minus' },
};

function getTrend(changePercent) {
  if (changePercent === null) return 'none';
  if (changePercent === 0) return 'same';
  return changePercent > 0 ? 'up' : 'down';
}

export function WeeklyChart({ weeks, comparison }) {
  const { t } = useTranslation();
  const chartProps = useChartProps();
  const trend = getTrend(comparison.changePercent);
  const data = weeks.map(({ weekStart, totalKg }) => ({
    week: formatDate(weekStart, 'd MMM'),
    // Numeric, because Android cannot draw Arabic words in SVG text.
    axisLabel: formatDate(weekStart, 'd/M'),
    totalKg,
  }));
  const maxKg = Math.max(MIN_AXIS_KG, ...data.map((entry) => entry.totalKg));
  const summary = data.map(
    (entry) =>
      `${t('stats.weekOf', { date: entry.week })}: ${t('units.weight', { value: entry.totalKg })}`,
  );
  return (
    <ChartPanel
      title={t('stats.lastWeeks')}
      summary={summary.join(', ')}
      footnote={t('stats.comparison.basis', comparison)}
      accessory={
        <Tag
          {...TREND_STYLES[trend]}
          label={t(`stats.comparison.${trend}`, { percent: Math.abs(comparison.changePercent) })}
        />
      }
    >
      <LineChart
        {...chartProps}
        area
        showHorizontalGridLines
        data={data}
        xKey="axisLabel"
        yKey="totalKg"
        yDomain={{ min: 0, max: maxKg, nice: true }}
        labelStrategy="skip"
        formatYLabel={formatNumber}
      />
    </ChartPanel>
  );
}
