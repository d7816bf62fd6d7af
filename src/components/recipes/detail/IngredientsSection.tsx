import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { RECIPE_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { isFruitIngredient, type FruitIngredient } from '@/domain/food/fruitFacts';
import { getIngredient } from '@/domain/food/ingredient';
import { scaleIngredients, SERVINGS_RANGE } from '@/domain/recipe/servings';

import { Divider } from '../../common/Divider';
import { SectionHeader } from '../../common/SectionHeader';
import { Stepper } from '../../common/Stepper';
import { NutritionChip } from '../fruitFacts/NutritionChip';
import { IngredientRow } from '../IngredientRow';
import type { RecipeSectionProps } from './recipeSectionProps';

interface IngredientsSectionProps extends RecipeSectionProps {
  servings: number;
  onChangeServings: (servings: number) => void;
  onSelectFruit: (fruit: FruitIngredient) => void;
}

export function IngredientsSection({
  recipe,
  ingredientsById,
  servings,
  onChangeServings,
  onSelectFruit,
}: IngredientsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={STRINGS.ingredients}>
        <Stepper
          value={servings}
          range={SERVINGS_RANGE}
          valueLabel={STRINGS.servings(servings)}
          decreaseLabel={STRINGS.fewerServings}
          increaseLabel={STRINGS.moreServings}
          onChange={onChangeServings}
        />
      </SectionHeader>
      {scaleIngredients(recipe, servings).map((line, index) => {
        const ingredient = getIngredient(ingredientsById, line.ingredientId);
        return (
          <Fragment key={line.ingredientId}>
            {index > 0 && <Divider />}
            <IngredientRow ingredient={ingredient} line={line}>
              {isFruitIngredient(ingredient) && (
                <NutritionChip
                  fruitName={ingredient.name}
                  onPress={() => onSelectFruit(ingredient)}
                />
              )}
            </IngredientRow>
          </Fragment>
        );
      })}
    </View>
  );
}
