import { isSameYear } from 'date-fns/isSameYear';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { WASTE_TYPES } from '../../domain/limits';
import { DATE_PRESETS, getPresetRange } from '../../domain/periods';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStoreField, useStores } from '../../hooks/useStores';
import { formatDate } from '../../localization/format';
import { SPACING, WASTE_TYPE_ICONS } from '../../styles/tokens';
import { ChoiceChip } from '../ui';
import { DateRangeSheet } from './DateRangeSheet';

function findPreset({ from, to }, now) {
  return DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset, now);
    return range.from === from && range.to === to;
  });
}

function formatRange({ from, to }, now) {
  const pattern = isSameYear(from, now) ? 'd MMM' : 'd MMM yyyy';
  const [firstDay, lastDay] = [from, to - 1].map((time) => formatDate(time, pattern));
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

export function HistoryFilters() {
  const { t } = useTranslation();
  const { history } = useStores();
  const now = useCurrentTime();
  const filter = useStoreField('history', 'filter');
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const preset = findPreset(filter, now);
  const rangeLabel = preset ? t(`periods.${preset}`) : formatRange(filter, now);

  function applyRange(range) {
    history.setFilter(range);
    setIsChoosingDates(false);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          role="button"
          aria-label={t('history.dates.button', { range: rangeLabel })}
          icon="calendar-month"
          label={rangeLabel}
          isSelected={preset !== 'all'}
          onPress={() => setIsChoosingDates(true)}
        />
        {[null, ...WASTE_TYPES].map((wasteType) => (
          <ChoiceChip
            key={wasteType ?? 'all'}
            icon={WASTE_TYPE_ICONS[wasteType]}
            iconTone={wasteType}
            label={t(wasteType ? `wasteTypes.${wasteType}.name` : 'history.allMaterials')}
            isSelected={wasteType === filter.wasteType}
            onPress={() => history.setFilter({ wasteType })}
          />
        ))}
      </ScrollView>
      {isChoosingDates && (
        <DateRangeSheet
          range={filter}
          selectedPreset={preset}
          now={now}
          onSelect={applyRange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxs,
  },
});
