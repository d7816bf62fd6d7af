import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIST_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { LIST_DRAW_DISTANCE, SPACING } from '@/constants/tokens';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RecipeListFilters, RecipeListResult } from '@/hooks/useRecipeList';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { pageStyles } from '../../layout/pageStyles';
import { RecipeCard } from './RecipeCard';

interface RecipeListProps {
  filters: RecipeListFilters;
  result: RecipeListResult;
  /** Scrolls with the rows. */
  header: ReactElement;
  onClearFilters: () => void;
}

export function RecipeList({
  filters,
  result,
  header,
  onClearFilters,
}: RecipeListProps): ReactElement {
  const { recipes, conflictingRecipeIds, lacksFavourites } = result;
  const { isFavouritesOnly } = filters;
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);
  const emptyText = lacksFavourites ? STRINGS.noFavourites : STRINGS.noMatch;

  useScrollToTop(listRef);
  useAnnouncement(recipes.length === 0 ? emptyText.title : undefined);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      ref={listRef}
      data={recipes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={pageStyles.column}>
          <RecipeCard
            recipe={item}
            isConflicting={conflictingRecipeIds.has(item.id)}
            isInFavouritesList={isFavouritesOnly}
          />
        </View>
      )}
      ListHeaderComponent={<View style={pageStyles.column}>{header}</View>}
      ListEmptyComponent={
        <View style={pageStyles.column}>
          <EmptyState {...emptyText}>
            <Button variant="secondary" label={STRINGS.clearFilters} onPress={onClearFilters} />
          </EmptyState>
        </View>
      }
      // By default the list follows its first visible row, which would hide better matches above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
