import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  themeName: 'dark' | 'light';
  accentColor: string;
  uses24HourClock: boolean;
  onValueChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * True when mounting `Picker` opens a system dialog that reports one final value. False when it
   * is an inline view that reports every change, which the app shows in a dialog of its own.
   */
  isSystemDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
