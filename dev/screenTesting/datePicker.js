import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { pressButton, sendEvent } from './actions';

/** Opens the platform's date picker with the button `name`, and chooses `date` in it. */
export async function pickDate(name, date) {
  const timestamp = date.getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await pressButton(name);
  } else {
    await pressButton(name);
    const calendar = screen.UNSAFE_getByType(DateTimePicker).findByType('RNDateTimePicker');
    await sendEvent(calendar, 'change', { nativeEvent: { timestamp } });
  }
}
