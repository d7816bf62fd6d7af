import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface NumberEntryProps {
  inputRef?: Ref<TextInput>;
  label: string;
  unit: string;
  inputMode: 'decimal' | 'numeric';
  text: string;
  error: string | undefined;
  decreaseLabel: string;
  increaseLabel: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  onSubmit: () => void;
}

/** A large typed number between − and + buttons. */
export function NumberEntry(props: NumberEntryProps): ReactElement {
  const { inputRef, label, unit, inputMode, text, error, onChangeText, onStep, onSubmit } = props;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton icon="remove" label={props.decreaseLabel} onPress={() => onStep(-1)} />
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          variant="largeNumber"
          inputMode={inputMode}
          placeholder="0"
          selectTextOnFocus
          value={text}
          isInvalid={error !== undefined}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          trailing={
            <AppText variant="subheading" color="textTertiary" maxFontSizeMultiplier={1.3}>
              {unit}
            </AppText>
          }
          style={styles.field}
        />
        <IconButton icon="add" label={props.increaseLabel} onPress={() => onStep(1)} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  field: { flex: 1, maxWidth: 190 },
});
