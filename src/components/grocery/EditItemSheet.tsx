import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { AISLE_LABELS, GROCERY_STRINGS } from '@/constants/strings/grocery';
import type { GroceryItem } from '@/domain/grocery/grocery';
import type { RecipeTitlesById } from '@/domain/recipe/recipeSummary';
import { useGroceryForm } from '@/hooks/forms/useGroceryForm';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useDeleteGroceryItem, useEditGroceryItem } from '@/hooks/queries/useGrocery';
import { useSheet } from '@/hooks/useSheet';
import { requestConfirmation } from '@/store/overlayStore';

import { Button } from '../common/Button';
import { GroupLabel } from '../common/GroupLabel';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';
import { TextField } from '../common/TextField';
import { DeleteEntryButton } from '../overlays/DeleteEntryButton';
import { Sheet } from '../overlays/Sheet';

interface EditItemSheetProps {
  item: GroceryItem;
  recipeTitles: RecipeTitlesById;
  onClose: () => void;
}

const FIELD_NAMES = ['name', 'quantity'] as const;

export function EditItemSheet({ item, recipeTitles, onClose }: EditItemSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const editItem = useEditGroceryItem();
  const deleteItem = useDeleteGroceryItem();
  const form = useGroceryForm(item);
  const { isDirty } = useFormState({ control: form.control });
  const submit = useSubmitForm(form, async (input) => {
    if (await editItem({ ...input, id: item.id })) await sheet.close();
  });

  async function openRecipe(recipeId: string): Promise<void> {
    const discardOptions = { ...COMMON_STRINGS.discard, isDestructive: true };
    if (isDirty && !(await requestConfirmation(discardOptions))) return;
    await sheet.close();
    router.navigate(ROUTES.recipe(recipeId));
  }

  const sourceRows = item.sourceRecipeIds.flatMap((recipeId) => {
    const title = recipeTitles.get(recipeId);
    if (title === undefined) return [];
    return (
      <ListRow
        key={recipeId}
        title={title}
        leading={<RecipeThumbnail recipeId={recipeId} size={40} />}
        isInset={false}
        onPress={() => void openRecipe(recipeId)}
      />
    );
  });

  return (
    <Sheet
      controller={sheet}
      title={GROCERY_STRINGS.editTitle}
      subtitle={AISLE_LABELS[item.aisle]}
      hasUnsavedChanges={isDirty}
      headerActions={
        <DeleteEntryButton
          label={GROCERY_STRINGS.delete}
          sheet={sheet}
          onDelete={() => deleteItem(item.id)}
        />
      }
      footer={<Button label={GROCERY_STRINGS.save} onPress={submit} />}
    >
      {FIELD_NAMES.map((fieldName) => (
        <Controller
          key={fieldName}
          control={form.control}
          name={fieldName}
          render={({ field, fieldState }) => (
            <TextField
              label={GROCERY_STRINGS[fieldName]}
              value={field.value}
              error={fieldState.error?.message}
              autoCapitalize={fieldName === 'name' ? 'sentences' : 'none'}
              returnKeyType="done"
              onChangeText={field.onChange}
              onSubmitEditing={submit}
            />
          )}
        />
      ))}
      {sourceRows.length > 0 && (
        <View>
          <GroupLabel>{GROCERY_STRINGS.neededFor}</GroupLabel>
          {sourceRows}
        </View>
      )}
    </Sheet>
  );
}
