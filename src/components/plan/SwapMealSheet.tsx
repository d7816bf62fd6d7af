import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS, joinDetails, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { createMealContext } from '@/domain/plan/mealContext';
import type { PlanCatalog } from '@/domain/plan/planCatalog';
import type { PlanMeal } from '@/domain/plan/planMeal';
import { rankAlternatives } from '@/domain/plan/rankRecipes';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { useChoosePlanMeal } from '@/hooks/queries/usePlanWrites';
import { useRecipeSearch } from '@/hooks/useRecipeSearch';
import { useSheet } from '@/hooks/useSheet';

import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { GroupLabel } from '../common/GroupLabel';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../overlays/Sheet';
import { SwapOptionRow } from './SwapOptionRow';

interface SwapMealSheetProps {
  meal: PlanMeal;
  /** As it was when the sheet opened, so that the options stay still while the sheet closes. */
  plan: PlanMeal[];
  catalog: PlanCatalog;
  onClose: () => void;
}

const STRINGS = PLAN_STRINGS.swap;
const MAX_OPTION_COUNT = 12;

export function SwapMealSheet({ meal, plan, catalog, onClose }: SwapMealSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { firstUpcomingDayNumber } = usePlanCalendar();
  const choosePlanMeal = useChoosePlanMeal();
  const [query, setQuery] = useState('');
  const search = useRecipeSearch(query);

  const context = createMealContext(plan, meal, catalog, firstUpcomingDayNumber);
  const alternatives = rankAlternatives(context, catalog);
  const isSearching = query.trim() !== '';
  const matches = isSearching ? (search?.recipes ?? []) : [];
  const fittingMatches = matches.filter(({ id }) => !search?.conflictingRecipeIds.has(id));
  const options = isSearching ? fittingMatches : alternatives;
  const hiddenCount = matches.length - fittingMatches.length;
  const overflowCount = fittingMatches.length - MAX_OPTION_COUNT;
  const footnotes = [
    overflowCount > 0 && STRINGS.moreResults(overflowCount),
    hiddenCount > 0 && MEAL_STRINGS.sheet.hiddenRecipes(hiddenCount),
  ].filter(Boolean);

  async function chooseRecipe({ id, title }: StoredRecipe): Promise<void> {
    if (await choosePlanMeal({ ...meal, recipeId: id, recipeTitle: title })) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={STRINGS.title(MEAL_SLOT_LABELS[meal.slot])}
      subtitle={joinDetails(
        COMMON_STRINGS.day(meal.dayNumber),
        context.replacedRecipe && STRINGS.replacing(context.replacedRecipe.title),
      )}
      isFullHeight
    >
      <SearchField label={STRINGS.search} value={query} onChangeText={setQuery} />
      {options.length > 0 ? (
        <View>
          <GroupLabel>{isSearching ? STRINGS.results : STRINGS.alternatives}</GroupLabel>
          {options.slice(0, MAX_OPTION_COUNT).map((recipe) => (
            <SwapOptionRow key={recipe.id} recipe={recipe} onChoose={chooseRecipe} />
          ))}
        </View>
      ) : (
        <EmptyState
          isCompact
          title={isSearching ? STRINGS.noMatch : STRINGS.noAlternatives}
          message={isSearching ? STRINGS.noMatchHint : STRINGS.noAlternativesHint}
        />
      )}
      {footnotes.length > 0 && (
        <AppText variant="footnote" color="textTertiary" isCentered>
          {footnotes.join('\n')}
        </AppText>
      )}
    </Sheet>
  );
}
