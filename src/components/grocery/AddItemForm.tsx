import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import type { GroceryChange } from '@/domain/grocery/groceryMerge';
import { useGroceryForm } from '@/hooks/forms/useGroceryForm';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAddManualGroceryItem } from '@/hooks/queries/useGrocery';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { TextField } from '../common/TextField';
import { AddItemStatus } from './AddItemStatus';

const QUANTITY_FIELD_WIDTH = 98;

export function AddItemForm(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsNarrowWindow();
  const nameInputRef = useRef<TextInput>(null);
  const [lastChange, setLastChange] = useState<GroceryChange | null>(null);
  const addItem = useAddManualGroceryItem(setLastChange);
  const form = useGroceryForm();
  const name = useController({ control: form.control, name: 'name' });
  const quantity = useController({ control: form.control, name: 'quantity' });

  const submit = useSubmitForm(form, async (input) => {
    // Emptied before the write, so that the next item's first letters are not erased after it.
    nameInputRef.current?.focus();
    name.field.onChange('');
    quantity.field.onChange('');
    setLastChange(null);
    if (await addItem(input)) return;
    name.field.onChange(input.name);
    quantity.field.onChange(input.quantity);
  });

  const hasText = name.field.value !== '' || quantity.field.value !== '';
  const error = name.fieldState.error?.message ?? quantity.fieldState.error?.message;
  const sharedFieldProps = {
    isLabelHidden: true,
    isOnPage: true,
    returnKeyType: 'done',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: submit,
  } as const;

  return (
    <View style={styles.form}>
      <View style={[styles.fields, isStacked && styles.wrapped]}>
        <TextField
          {...sharedFieldProps}
          ref={nameInputRef}
          label={GROCERY_STRINGS.addField}
          placeholder={GROCERY_STRINGS.addField}
          icon={hasText ? undefined : 'add'}
          value={name.field.value}
          isInvalid={name.fieldState.invalid}
          onChangeText={(text) => {
            form.clearErrors('name');
            name.field.onChange(text);
          }}
          onBlur={() => {
            setLastChange(null);
            if (!hasText) form.clearErrors();
          }}
          style={isStacked ? styles.fullWidth : styles.flexible}
        />
        {hasText && (
          <>
            <TextField
              {...sharedFieldProps}
              label={GROCERY_STRINGS.quantity}
              placeholder={GROCERY_STRINGS.quantityPlaceholder}
              autoCapitalize="none"
              autoCorrect={false}
              value={quantity.field.value}
              isInvalid={quantity.fieldState.invalid}
              onChangeText={(text) => {
                form.clearErrors('quantity');
                quantity.field.onChange(text);
              }}
              style={isStacked ? styles.flexible : { width: QUANTITY_FIELD_WIDTH * fontScale }}
            />
            <Button
              label={GROCERY_STRINGS.add}
              accessibilityLabel={GROCERY_STRINGS.addButton}
              size="medium"
              onPress={submit}
            />
          </>
        )}
      </View>
      {/* The line's height is reserved, so that a message does not move the rows below. */}
      <View
        style={{ minHeight: TYPOGRAPHY.footnote.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) }}
      >
        <FieldError message={error} />
        {error === undefined && lastChange && <AddItemStatus change={lastChange} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs, paddingBottom: 6 },
  fields: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
