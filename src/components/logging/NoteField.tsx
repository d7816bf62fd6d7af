import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { TextField } from '../common/TextField';

interface NoteFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  placeholder: string;
}

export function NoteField<Values extends FieldValues>({
  control,
  name,
  placeholder,
}: NoteFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      label={COMMON_STRINGS.note}
      placeholder={placeholder}
      multiline
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
