import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import {
  getMaxQuantityLength,
  isValidGroceryName,
  isValidGroceryQuantity,
  type GroceryInput,
  type GroceryItem,
} from '@/domain/grocery';

/** Edits `item`, or adds a new item when it is omitted. */
export function useGroceryForm(item?: GroceryItem): UseFormReturn<GroceryInput> {
  const storedQuantity = item?.quantity ?? null;
  const schema = z.object({
    name: z.string().check(z.refine(isValidGroceryName, GROCERY_STRINGS.invalidName)),
    quantity: z
      .string()
      .check(
        z.refine(
          (quantity) => isValidGroceryQuantity(quantity, storedQuantity),
          GROCERY_STRINGS.invalidQuantity(getMaxQuantityLength(storedQuantity)),
        ),
      ),
  });
  return useForm<GroceryInput>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { name: item?.name ?? '', quantity: storedQuantity ?? '' },
    // The add form is reused after a submit, and emptying its field is then not an error.
    reValidateMode: item ? 'onChange' : 'onSubmit',
  });
}
