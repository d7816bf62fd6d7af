import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useExclusiveAction } from '../useExclusiveAction';

/** Validates, then calls `onValid`. A double tap, or a tap with the return key, submits once. */
export function useSubmitForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => Promise<void>,
): () => void {
  return useExclusiveAction(form.handleSubmit(onValid));
}
