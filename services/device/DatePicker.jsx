import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The library's component reopens the dialog whenever a callback prop changes; its imperative
// API opens it once.
function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      maximumDate,
      mode: 'date',
      onDismiss,
      onValueChange: (event, date) => {
        onSelect(date);
        onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker({ value, maximumDate, label, language, scheme, onSelect }) {
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display="inline"
      locale={language}
      themeVariant={scheme}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(event, date) => onSelect(date)}
    />
  );
}

/**
 * The platform's date picker, shown while it is mounted. `onSelect(date)` reports each choice, and
 * `onDismiss()` that the picker has closed itself, which the inline iOS calendar never does.
 */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
