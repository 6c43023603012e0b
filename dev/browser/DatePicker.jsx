import { format, parseISO } from 'date-fns';

const formatInputDate = (date) => date && format(date, 'yyyy-MM-dd');

/** Stands in for services/device/DatePicker.jsx. Like the iOS calendar, it never closes itself. */
export function DatePicker({ value, maximumDate, label, scheme, onSelect }) {
  function selectValidDate({ target }) {
    if (target.validity.valid) onSelect(parseISO(target.value));
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={formatInputDate(value)}
      max={formatInputDate(maximumDate)}
      onChange={selectValidDate}
      style={{ ...INPUT_STYLE, colorScheme: scheme }}
    />
  );
}

const INPUT_STYLE = {
  minHeight: 48,
  marginBottom: 12,
  padding: '0 12px',
  font: '16px system-ui, sans-serif',
};
