import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from '../device';

function IosDatePicker({ language, colorScheme, onChange, ...props }: InlineDatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...props}
      display="spinner"
      locale={`${language}@calendar=gregorian;numbers=latn`}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(mode: 'date' | 'time', value: Date, minimumDate?: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function openAndroidPicker({ mode, value, minimumDate }: DatePickerOptions): Promise<Date | null> {
  const date = await openAndroidDialog('date', value, minimumDate);
  return date && mode === 'datetime' ? openAndroidDialog('time', date) : date;
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', View: IosDatePicker }
    : { presentation: 'dialog', open: openAndroidPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
