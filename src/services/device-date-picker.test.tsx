import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDatePicker } from './device-date-picker';

const initialDate = new Date(2027, 0, 9);
const selectedDate = new Date(2027, 1, 1);

if (Platform.OS === 'android') {
  test('the dialog resolves to the selected date', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, selectedDate));
    expect(await deviceDatePicker.openDialog(initialDate)).toBe(selectedDate);
  });

  test('a dismissed dialog resolves to null', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());
    expect(await deviceDatePicker.openDialog(initialDate)).toBeNull();
  });
} else {
  test('the inline calendar reports the selected date', () => {
    const handleChange = jest.fn();
    render(<deviceDatePicker.Calendar date={initialDate} locale="vi-VN" onChange={handleChange} />);
    fireEvent(screen.root, 'valueChange', {}, selectedDate);
    expect(handleChange).toHaveBeenCalledWith(selectedDate);
  });
}
