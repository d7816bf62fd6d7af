import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_DRAW_DISTANCE } from '@/constants/tokens';
import type { GroceryItem } from '@/domain/grocery/grocery';
import { countCheckedItems, type GroceryListEntry } from '@/domain/grocery/groceryList';
import type { RecipeTitlesById } from '@/domain/recipe/recipeSummary';
import { useGroceryListEntries } from '@/hooks/queries/useGrocery';

import { pageStyles } from '../layout/pageStyles';
import { AisleHeader } from './AisleHeader';
import { GroceryListFooter } from './GroceryListFooter';
import { GroceryRow } from './GroceryRow';

interface GroceryListProps {
  items: GroceryItem[];
  recipeTitles: RecipeTitlesById;
  onEdit: (item: GroceryItem) => void;
}

/** Lets the footer's buttons scroll clear of a snackbar. */
const FOOTER_BOTTOM_PADDING = 80;

export function GroceryList({ items, recipeTitles, onEdit }: GroceryListProps): ReactElement {
  const entries = useGroceryListEntries();

  function renderEntry({ item: entry }: ListRenderItemInfo<GroceryListEntry>): ReactElement {
    return (
      <View style={pageStyles.column}>
        {entry.kind === 'aisle' ? (
          <AisleHeader aisle={entry.aisle} remainingCount={entry.remainingCount} />
        ) : (
          <GroceryRow
            item={entry.item}
            recipeTitles={recipeTitles}
            isFirst={entry.isFirst}
            isLast={entry.isLast}
            onEdit={onEdit}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      drawDistance={LIST_DRAW_DISTANCE}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      // Anchoring would leave a new or restored first aisle above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={
        <View style={[pageStyles.column, styles.footer]}>
          <GroceryListFooter itemCount={items.length} checkedCount={countCheckedItems(items)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: FOOTER_BOTTOM_PADDING },
});
