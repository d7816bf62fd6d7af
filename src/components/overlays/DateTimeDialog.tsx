import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/hooks/useServices';
import { useThemeColors, useThemeName } from '@/hooks/useTheme';
import type { DateTimeOptions } from '@/store/overlayStore';

import { Button } from '../common/Button';
import { Dialog } from './Dialog';

interface DateTimeDialogProps {
  options: DateTimeOptions;
  onResult: (value: Date | null) => void;
}

export function DateTimeDialog({ options, onResult }: DateTimeDialogProps): ReactElement {
  const { dateTimePicker, region } = useServices();
  const { Picker, isSystemDialog } = dateTimePicker;
  const { title, ...pickerOptions } = options;
  const [value, setValue] = useState(options.value);
  const cancel = (): void => onResult(null);

  const picker = (
    <Picker
      {...pickerOptions}
      value={value}
      themeName={useThemeName()}
      accentColor={useThemeColors().accent}
      uses24HourClock={region.uses24HourClock}
      onValueChange={isSystemDialog ? onResult : setValue}
      onDismiss={cancel}
    />
  );
  if (isSystemDialog) return picker;

  return (
    <Dialog title={title} onCancel={cancel}>
      <View style={styles.picker}>{picker}</View>
      <Button label={COMMON_STRINGS.done} size="medium" onPress={() => onResult(value)} />
      <Button label={COMMON_STRINGS.cancel} variant="secondary" size="medium" onPress={cancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The iOS wheel is wider than the dialog's padded content.
  picker: { alignItems: 'center', marginHorizontal: -SPACING.xl },
});
