import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MaterialChart } from '../components/stats/MaterialChart';
import { StatsSkeleton } from '../components/stats/StatsSkeleton';
import { TotalsTile } from '../components/stats/TotalsTile';
import { WeeklyChart } from '../components/stats/WeeklyChart';
import {
  Callout,
  FailurePlaceholder,
  GradientHeader,
  HeaderTitle,
  ScreenLayout,
} from '../components/ui';
import { useStoreState, useStores } from '../hooks/useStores';
import { formatDate } from '../localization/format';
import { layout } from '../styles/layout';

export function StatsScreen() {
  const { t } = useTranslation();
  const { stats } = useStores();
  const { status, today, week, weekStart, kgByWasteType, weeks, comparison } =
    useStoreState('stats');
  const isReady = status === 'ready';
  const hasCards = status !== 'failed';
  useFocusEffect(useCallback(() => stats.subscribe(), [stats]));
  return (
    <ScreenLayout
      hasTabBar
      isOverlapping={hasCards}
      header={
        <GradientHeader isOverlapped={hasCards}>
          <HeaderTitle
            title={t('stats.title')}
            subtitle={isReady && t('stats.weekOf', { date: formatDate(weekStart, 'd MMMM') })}
          />
        </GradientHeader>
      }
    >
      {status === 'loading' && <StatsSkeleton />}
      {status === 'failed' && (
        <FailurePlaceholder title={t('stats.failed')} onRetry={stats.reload} />
      )}
      {isReady && (
        <>
          <View style={layout.columns}>
            <TotalsTile title={t('periods.today')} totals={today} />
            <TotalsTile title={t('periods.thisWeek')} totals={week} />
          </View>
          {weeks.every(({ totalKg }) => totalKg === 0) && (
            <Callout tone="primary" text={t('stats.hint')} />
          )}
          <MaterialChart kgByWasteType={kgByWasteType} />
          <WeeklyChart weeks={weeks} comparison={comparison} />
        </>
      )}
    </ScreenLayout>
  );
}
