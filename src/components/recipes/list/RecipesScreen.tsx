import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { TAB_TITLES } from '@/constants/strings/common';
import { RECIPE_LIST_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRecipeList, type RecipeListFilters } from '@/hooks/useRecipeList';

import { IconButton } from '../../common/IconButton';
import { SearchField } from '../../common/SearchField';
import { PageHeader } from '../../layout/PageHeader';
import { Screen } from '../../layout/Screen';
import { CategoryChips } from './CategoryChips';
import { ConflictToggle } from './ConflictToggle';
import { RecipeList } from './RecipeList';

const DEFAULT_FILTERS: RecipeListFilters = {
  query: '',
  category: null,
  isFavouritesOnly: false,
  includesConflicting: false,
};

export function RecipesScreen(): ReactElement {
  const isLargeText = useIsLargeText();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // The controls respond at once, and the next keystroke can interrupt the rendering of the rows.
  const listFilters = useDeferredValue(filters);
  const result = useRecipeList(listFilters);
  const formatTotal = listFilters.isFavouritesOnly ? STRINGS.favouriteCount : STRINGS.recipeCount;

  function changeFilters(changes: Partial<RecipeListFilters>): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  const categoryChips = (
    <CategoryChips
      selectedCategory={filters.category}
      onChange={(category) => changeFilters({ category })}
    />
  );
  const header = (
    <>
      <PageHeader
        overline={result ? formatTotal(result.recipes.length) : STRINGS.loadingCount}
        title={TAB_TITLES.recipes}
      >
        <IconButton
          icon={filters.isFavouritesOnly ? 'heart' : 'heart-outline'}
          label={STRINGS.favouritesOnly}
          color={filters.isFavouritesOnly ? 'favourite' : 'text'}
          isChecked={filters.isFavouritesOnly}
          onPress={() => changeFilters({ isFavouritesOnly: !filters.isFavouritesOnly })}
        />
        <IconButton
          icon="options-outline"
          label={STRINGS.foodPreferences}
          onPress={() => router.navigate(ROUTES.foodPreferences)}
        />
      </PageHeader>
      <SearchField
        label={STRINGS.search}
        isOnPage
        value={filters.query}
        onChangeText={(query) => changeFilters({ query })}
      />
      <View>{!isLargeText && categoryChips}</View>
    </>
  );
  if (!result) return <Screen header={header} />;

  // With large text the chips scroll away, so that rows still fit above the keyboard.
  const listHeader = (
    <>
      {isLargeText && categoryChips}
      {result.conflictCount > 0 && (
        <ConflictToggle
          conflictCount={result.conflictCount}
          isShown={listFilters.includesConflicting}
          onChange={(includesConflicting) => changeFilters({ includesConflicting })}
        />
      )}
    </>
  );
  return (
    <Screen header={header}>
      <RecipeList
        filters={listFilters}
        result={result}
        header={listHeader}
        onClearFilters={() => setFilters(DEFAULT_FILTERS)}
      />
    </Screen>
  );
}
