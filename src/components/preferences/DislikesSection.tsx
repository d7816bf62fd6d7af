import { useState, type ReactElement } from 'react';

import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import type { IngredientsById } from '@/domain/food/ingredient';
import { getGroceryName } from '@/domain/grocery/groceryNames';
import { toggleValue } from '@/domain/toggleValue';

import { Chip } from '../common/Chip';
import { DislikeSheet } from './DislikeSheet';
import { PreferenceSection } from './PreferenceSection';

interface DislikesSectionProps {
  ingredientsById: IngredientsById;
  dislikedIngredientIds: readonly string[];
  onChange: (dislikedIngredientIds: string[]) => void;
}

const STRINGS = FOOD_PREFERENCES_STRINGS.dislikes;

export function DislikesSection({
  ingredientsById,
  dislikedIngredientIds,
  onChange,
}: DislikesSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A restored backup can name an ingredient that this version of the content does not have.
  const dislikedIngredients = dislikedIngredientIds.flatMap((id) => ingredientsById.get(id) ?? []);

  function toggleIngredient(ingredientId: string): void {
    onChange(toggleValue(dislikedIngredientIds, ingredientId));
  }

  return (
    <PreferenceSection title={STRINGS.title} hint={STRINGS.hint}>
      {dislikedIngredients.map((ingredient) => (
        <Chip
          key={ingredient.id}
          label={getGroceryName(ingredient)}
          accessibilityLabel={STRINGS.remove(getGroceryName(ingredient))}
          icon="close"
          isSelected
          onPress={() => toggleIngredient(ingredient.id)}
        />
      ))}
      <Chip label={STRINGS.add} icon="add" isOnPage onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <DislikeSheet
          ingredientsById={ingredientsById}
          dislikedIngredientIds={dislikedIngredientIds}
          onToggle={toggleIngredient}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </PreferenceSection>
  );
}
