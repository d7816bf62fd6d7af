import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RECIPE_CATEGORY_PLURALS, RECIPE_LIST_STRINGS } from '@/constants/strings/recipes';
import { PAGE_PADDING, SPACING } from '@/constants/tokens';
import { RECIPE_CATEGORIES, type RecipeCategory } from '@/domain/recipe/recipe';

import { Chip } from '../../common/Chip';

interface CategoryChipsProps {
  /** Null is "All". */
  selectedCategory: RecipeCategory | null;
  onChange: (category: RecipeCategory | null) => void;
}

export function CategoryChips({ selectedCategory, onChange }: CategoryChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={RECIPE_LIST_STRINGS.categories}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...RECIPE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category ? RECIPE_CATEGORY_PLURALS[category] : RECIPE_LIST_STRINGS.allCategories}
          isSelected={category === selectedCategory}
          isOnPage
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -PAGE_PADDING, marginBottom: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: PAGE_PADDING },
});
