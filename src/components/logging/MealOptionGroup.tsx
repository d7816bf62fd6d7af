import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS, joinDetails, RECIPE_CATEGORY_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { isSameFood, type MealFood } from '@/domain/meal/mealOptions';

import { GroupLabel } from '../common/GroupLabel';
import { OptionRow } from '../common/OptionRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface MealOptionGroupProps {
  title: string;
  options: MealFood[];
  selectedFood: MealFood;
  onSelect: (food: MealFood) => void;
}

function getOptionDetails({ recipe }: MealFood): string {
  if (!recipe) return MEAL_STRINGS.ownMeal;
  return joinDetails(
    RECIPE_CATEGORY_LABELS[recipe.category],
    COMMON_STRINGS.minutes(recipe.prepMinutes),
  );
}

export function MealOptionGroup({
  title,
  options,
  selectedFood,
  onSelect,
}: MealOptionGroupProps): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <View>
      <GroupLabel>{title}</GroupLabel>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.recipe?.id ?? option.text}
            role="radio"
            title={option.recipe?.title ?? option.text.trim()}
            subtitle={getOptionDetails(option)}
            leading={<RecipeThumbnail recipeId={option.recipe?.id ?? null} />}
            isSelected={isSameFood(option, selectedFood)}
            isInset={false}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}
