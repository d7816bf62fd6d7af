import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

function NativePicker({
  themeName,
  accentColor,
  uses24HourClock,
  onValueChange,
  ...commonProps
}: DateTimePickerProps): ReactElement {
  const handleValueChange = (_event: unknown, value: Date): void => onValueChange(value);
  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        {...commonProps}
        is24Hour={uses24HourClock}
        onValueChange={handleValueChange}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...commonProps}
      display="spinner"
      themeVariant={themeName}
      accentColor={accentColor}
      onValueChange={handleValueChange}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker = {
  isSystemDialog: Platform.OS === 'android',
  Picker: NativePicker,
};
