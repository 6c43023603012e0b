import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

const formatInputDate = (date) => date && format(date, 'yyyy-MM-dd');

/** Stands in for the platform's date picker, with the props of services/device/DatePicker.jsx. */
export function DatePicker({ value, minimumDate, maximumDate, label, onSelect, onDismiss }) {
  const { t } = useTranslation();

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div style={styles.backdrop}>
        <form action={(fields) => onSelect(parseISO(fields.get('date')))} style={styles.form}>
          <label style={styles.label}>
            {label}
            <input
              type="date"
              name="date"
              required
              defaultValue={formatInputDate(value)}
              min={formatInputDate(minimumDate)}
              max={formatInputDate(maximumDate)}
              style={styles.control}
            />
          </label>
          <button type="submit" style={styles.control}>
            {t('common.done')}
          </button>
          <button type="button" onClick={onDismiss} style={styles.control}>
            {t('common.cancel')}
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { flex: 1, display: 'grid', placeItems: 'center', background: 'rgb(0 0 0 / 50%)' },
  form: {
    display: 'grid',
    gap: 12,
    width: 240,
    padding: 20,
    borderRadius: 16,
    colorScheme: 'light dark',
    background: 'Canvas',
    color: 'CanvasText',
    font: '16px system-ui, sans-serif',
  },
  label: { display: 'grid', gap: 8 },
  control: { minHeight: 48, font: 'inherit' },
};
