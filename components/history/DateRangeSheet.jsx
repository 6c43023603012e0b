import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DATE_PRESETS, getDayRange, getPresetRange } from '../../domain/periods';
import { useAppearance } from '../../hooks/useAppearance';
import { useDevice } from '../../hooks/useDevice';
import { formatFullDate } from '../../localization/format';
import { layout } from '../../styles/layout';
import { ActionButton, BottomSheet, ChoiceChip, Divider, ListRow } from '../ui';

const FIELD_ICONS = { from: 'calendar-start', to: 'calendar-end' };

export function DateRangeSheet({ range, selectedPreset, now, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const { scheme } = useAppearance();
  const { DatePicker } = useDevice();
  const [openField, setOpenField] = useState(null);
  // Both days are inclusive here, whereas `range.to` is exclusive.
  const [days, setDays] = useState({
    from: range.from ?? now,
    to: range.to === null ? now : Math.min(range.to - 1, now),
  });
  return (
    <BottomSheet title={t('history.dates.title')} onClose={onClose}>
      <View role="radiogroup" style={layout.chipGroup}>
        {DATE_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset}
            label={t(`periods.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(getPresetRange(preset, now))}
          />
        ))}
      </View>
      <View>
        {Object.entries(FIELD_ICONS).map(([field, icon]) => (
          <View key={field}>
            <Divider />
            <ListRow
              icon={icon}
              title={t(`history.dates.${field}`)}
              value={formatFullDate(days[field])}
              onPress={() => setOpenField(field === openField ? null : field)}
            />
            {field === openField && (
              <DatePicker
                label={t(`history.dates.${field}`)}
                language={i18n.language}
                scheme={scheme}
                value={new Date(days[field])}
                maximumDate={new Date(now)}
                onSelect={(date) => setDays({ ...days, [field]: date.getTime() })}
                onDismiss={() => setOpenField(null)}
              />
            )}
          </View>
        ))}
      </View>
      <ActionButton
        label={t('history.dates.apply')}
        onPress={() => onSelect(getDayRange(days.from, days.to))}
      />
    </BottomSheet>
  );
}
