import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import type { Ingredient, IngredientsById } from '@/domain/food/ingredient';
import { getCommonlyDislikedIngredients, searchIngredients } from '@/domain/food/ingredientSearch';
import { getGroceryName } from '@/domain/grocery/groceryNames';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { GroupLabel } from '../common/GroupLabel';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../overlays/Sheet';

interface DislikeSheetProps {
  ingredientsById: IngredientsById;
  dislikedIngredientIds: readonly string[];
  onToggle: (ingredientId: string) => void;
  onClose: () => void;
}

const STRINGS = FOOD_PREFERENCES_STRINGS.dislikes;

/** Omits an alias that the name already shows, such as "garlic" for "garlic clove". */
function formatAliases({ name, aliases }: Ingredient): string | undefined {
  const otherNames = aliases.filter((alias) => !name.includes(alias));
  return otherNames.length > 0 ? STRINGS.aliases(otherNames) : undefined;
}

export function DislikeSheet({
  ingredientsById,
  dislikedIngredientIds,
  onToggle,
  onClose,
}: DislikeSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const ingredients = isSearching
    ? searchIngredients(ingredientsById, query)
    : getCommonlyDislikedIngredients(ingredientsById);
  return (
    <Sheet
      controller={sheet}
      title={STRINGS.title}
      subtitle={STRINGS.chosenCount(dislikedIngredientIds.length)}
      isFullHeight
      footer={<Button label={COMMON_STRINGS.done} onPress={sheet.close} />}
    >
      <SearchField label={STRINGS.search} value={query} onChangeText={setQuery} />
      <View>
        {!isSearching && <GroupLabel>{STRINGS.suggestions}</GroupLabel>}
        {ingredients.map((ingredient) => (
          <OptionRow
            key={ingredient.id}
            role="checkbox"
            title={getGroceryName(ingredient)}
            subtitle={formatAliases(ingredient)}
            isSelected={dislikedIngredientIds.includes(ingredient.id)}
            isInset={false}
            onPress={() => onToggle(ingredient.id)}
          />
        ))}
        {ingredients.length === 0 && (
          <EmptyState isCompact title={STRINGS.noMatch} message={STRINGS.noMatchHint} />
        )}
      </View>
    </Sheet>
  );
}
