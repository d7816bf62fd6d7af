import type { ReactElement } from 'react';

import { ALLERGEN_LABELS, EQUIPMENT_LABELS } from '@/constants/strings/common';
import {
  ALLERGEN_HINTS,
  EQUIPMENT_HINTS,
  FOOD_PREFERENCES_STRINGS as STRINGS,
} from '@/constants/strings/foodPreferences';
import {
  fitsPreferences,
  HOUSEHOLD_SIZE_RANGE,
  OWNABLE_EQUIPMENT_IDS,
} from '@/domain/food/foodPreferences';
import { ALLERGENS } from '@/domain/food/ingredient';
import { toggleValue } from '@/domain/toggleValue';
import { useIngredientsById, useRecipes } from '@/hooks/queries/useRecipes';
import { useFoodPreferencesEditor } from '@/hooks/useFoodPreferencesEditor';

import { Card } from '../common/Card';
import { ControlRow } from '../common/ControlRow';
import { Notice } from '../common/Notice';
import { Stepper } from '../common/Stepper';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { DislikesSection } from './DislikesSection';
import { PreferenceToggle } from './PreferenceToggle';
import { PreferenceSection } from './PreferenceSection';
import { RecipeFitMeter } from './RecipeFitMeter';

export function FoodPreferencesScreen(): ReactElement {
  const editor = useFoodPreferencesEditor();
  const recipes = useRecipes();
  const ingredientsById = useIngredientsById();
  const header = <BackHeader title={STRINGS.title} subtitle={STRINGS.subtitle} />;
  if (!editor || !recipes || !ingredientsById) return <Screen header={header} />;

  const { preferences, changePreferences } = editor;
  const { allergens, equipmentIds, householdSize } = preferences;
  const fittingRecipes = recipes.filter((recipe) =>
    fitsPreferences(recipe, preferences, ingredientsById),
  );
  return (
    <Screen
      header={header}
      footer={<RecipeFitMeter fitCount={fittingRecipes.length} recipeCount={recipes.length} />}
    >
      <ScrollContent>
        <Card isPadded={false}>
          <ControlRow label={STRINGS.household.label} hint={STRINGS.household.hint}>
            <Stepper
              value={householdSize}
              range={HOUSEHOLD_SIZE_RANGE}
              valueLabel={String(householdSize)}
              decreaseLabel={STRINGS.household.decrease}
              increaseLabel={STRINGS.household.increase}
              onChange={(size) => changePreferences({ householdSize: size })}
            />
          </ControlRow>
        </Card>
        <PreferenceSection title={STRINGS.allergens.title} hint={STRINGS.allergens.hint}>
          {ALLERGENS.map((allergen) => (
            <PreferenceToggle
              key={allergen}
              title={ALLERGEN_LABELS[allergen]}
              hint={ALLERGEN_HINTS[allergen]}
              effect="exclude"
              isSelected={allergens.includes(allergen)}
              onPress={() => changePreferences({ allergens: toggleValue(allergens, allergen) })}
            />
          ))}
        </PreferenceSection>
        <Notice message={STRINGS.allergens.notice} />
        <DislikesSection
          ingredientsById={ingredientsById}
          dislikedIngredientIds={preferences.dislikedIngredientIds}
          onChange={(dislikedIngredientIds) => changePreferences({ dislikedIngredientIds })}
        />
        <PreferenceSection title={STRINGS.equipment.title} hint={STRINGS.equipment.hint}>
          {OWNABLE_EQUIPMENT_IDS.map((id) => (
            <PreferenceToggle
              key={id}
              title={EQUIPMENT_LABELS[id]}
              hint={EQUIPMENT_HINTS[id]}
              effect="include"
              isSelected={equipmentIds.includes(id)}
              onPress={() => changePreferences({ equipmentIds: toggleValue(equipmentIds, id) })}
            />
          ))}
        </PreferenceSection>
      </ScrollContent>
    </Screen>
  );
}
