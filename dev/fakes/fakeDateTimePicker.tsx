import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { getLocalDate, getStartOfDate, isLocalDate } from '@/domain/localDate';
import { combineDateAndTime, getLocalTime, isLocalTime } from '@/domain/localTime';
import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';

/** Does not enforce `maximumDate`, so that the app's own validation can be exercised. */
function TextPicker({ mode, value, onValueChange }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(mode === 'date' ? getLocalDate(value) : getLocalTime(value));

  function changeText(newText: string): void {
    setText(newText);
    if (mode === 'date' && isLocalDate(newText)) onValueChange(getStartOfDate(newText));
    if (mode === 'time' && isLocalTime(newText)) {
      onValueChange(combineDateAndTime(getLocalDate(value), newText));
    }
  }

  return (
    <TextField
      label="Picker value"
      isLabelHidden
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
      value={text}
      onChangeText={changeText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { width: 200, marginVertical: 8 },
});

/** Stands in for the native picker, which renders nothing in a browser or in Jest. */
export const fakeDateTimePicker: DateTimePicker = { isSystemDialog: false, Picker: TextPicker };
