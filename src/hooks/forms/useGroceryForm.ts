import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import {
  getMaxQuantityLength,
  isValidGroceryName,
  isValidGroceryQuantity,
  type GroceryInput,
  type GroceryItem,
} from '@/domain/grocery/grocery';

import { createSchemaResolver } from './createSchemaResolver';

/** Edits `item`, or adds a new item when it is omitted. */
export function useGroceryForm(item?: GroceryItem): UseFormReturn<GroceryInput> {
  const storedQuantity = item?.quantity ?? null;
  const schema = z.object({
    name: z.string().refine(isValidGroceryName, GROCERY_STRINGS.invalidName),
    quantity: z
      .string()
      .refine(
        (quantity) => isValidGroceryQuantity(quantity, storedQuantity),
        GROCERY_STRINGS.invalidQuantity(getMaxQuantityLength(storedQuantity)),
      ),
  });
  return useForm<GroceryInput>({
    resolver: createSchemaResolver(schema),
    defaultValues: { name: item?.name ?? '', quantity: storedQuantity ?? '' },
    // The add form is reused after a submit, and emptying its field is then not an error.
    reValidateMode: item ? 'onChange' : 'onSubmit',
  });
}
