import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { CalendarProps, DatePickerService } from './types';

function openAndroidDialog(initialDate: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosCalendar({ date, locale, onChange }: CalendarProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={locale}
      value={date}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
    />
  );
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Calendar: IosCalendar };
