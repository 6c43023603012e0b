import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { DatePicker } from './DatePicker';

const INITIAL_DATE = new Date(2027, 0, 13);
const CHOSEN_DATE = new Date(2027, 0, 8);

function createProps() {
  return { label: 'From', value: INITIAL_DATE, onSelect: jest.fn(), onDismiss: jest.fn() };
}

if (Platform.OS === 'android') {
  describe('the Android dialog', () => {
    const nativeDialog = NativeModules.RNCDatePicker;

    async function renderDialog(result) {
      const props = createProps();
      nativeDialog.open.mockResolvedValueOnce(result);
      render(<DatePicker {...props} />);
      await waitFor(() => expect(props.onDismiss).toHaveBeenCalledTimes(1));
      return props;
    }

    beforeEach(() => jest.clearAllMocks());

    test('opens once, although the callbacks change', () => {
      render(<DatePicker {...createProps()} />);
      screen.rerender(<DatePicker {...createProps()} />);

      expect(nativeDialog.open).toHaveBeenCalledTimes(1);
    });

    test('closes with a choice', async () => {
      const timestamp = CHOSEN_DATE.getTime();
      const { onSelect } = await renderDialog({ action: 'dateSetAction', timestamp });

      expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
    });

    test('closes without a choice when cancelled', async () => {
      const { onSelect } = await renderDialog({ action: 'dismissedAction' });

      expect(onSelect).not.toHaveBeenCalled();
    });

    test('is dismissed on unmount', () => {
      render(<DatePicker {...createProps()} />);
      screen.unmount();

      expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
    });
  });
} else {
  describe('the iOS calendar', () => {
    test('reports a choice and stays open', () => {
      const props = createProps();
      render(<DatePicker {...props} />);
      fireEvent(screen.root, 'change', { nativeEvent: { timestamp: CHOSEN_DATE.getTime() } });

      expect(props.onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
      expect(props.onDismiss).not.toHaveBeenCalled();
    });

    test('follows the app’s language and color scheme', () => {
      render(<DatePicker {...createProps()} language="ar" scheme="dark" />);

      expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
        locale: 'ar',
        themeVariant: 'dark',
      });
    });
  });
}
