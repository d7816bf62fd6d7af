import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AISLE_LABELS } from '@/constants/strings/grocery';
import { LIST_DRAW_DISTANCE, SPACING } from '@/constants/tokens';
import { groupItemsByAisle } from '@/domain/grocery/groceryList';
import type { ShoppingItem } from '@/domain/grocery/shoppingList';

import { GroupLabel } from '../common/GroupLabel';
import { pageStyles } from '../layout/pageStyles';
import { ShoppingItemRow } from './ShoppingItemRow';

interface ShoppingItemListProps {
  items: readonly ShoppingItem[];
  checkedItems: readonly ShoppingItem[];
  header: ReactElement;
  onChange: (ingredientId: string, isChecked: boolean) => void;
}

export function ShoppingItemList({
  items,
  checkedItems,
  header,
  onChange,
}: ShoppingItemListProps): ReactElement {
  const rows = groupItemsByAisle(items).flatMap((group) =>
    group.items.map((item, index) => ({
      item,
      isChecked: checkedItems.includes(item),
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    })),
  );
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={rows}
      keyExtractor={(row) => row.item.ingredientId}
      // Choosing a day replaces the rows; the day picker above them must stay where it is.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={[pageStyles.column, styles.header]}>{header}</View>}
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <View style={pageStyles.column}>
          {row.isFirst && (
            <View style={styles.aisle}>
              <GroupLabel>{AISLE_LABELS[row.item.aisle]}</GroupLabel>
            </View>
          )}
          <ShoppingItemRow {...row} onChange={onChange} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  aisle: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
