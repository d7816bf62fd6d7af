import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { RADII, SPACING } from '@/constants/tokens';
import type { GroceryItem } from '@/domain/grocery/grocery';
import { getQuantityTotal } from '@/domain/quantity/quantityTotal';
import type { RecipeTitlesById } from '@/domain/recipe/recipeSummary';
import { useDeleteGroceryItem, useSetGroceryItemChecked } from '@/hooks/queries/useGrocery';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { CheckMark } from '../common/CheckMark';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { Touchable } from '../common/Touchable';
import { GroceryItemText } from './GroceryItemText';

interface GroceryRowProps {
  item: GroceryItem;
  recipeTitles: RecipeTitlesById;
  /** The first and last rows of an aisle draw the ends of its card. */
  isFirst: boolean;
  isLast: boolean;
  onEdit: (item: GroceryItem) => void;
}

/** Memoised because FlashList renders every cell again whenever `renderItem` changes. */
export const GroceryRow = memo(function GroceryRow({
  item,
  recipeTitles,
  isFirst,
  isLast,
  onEdit,
}: GroceryRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const setChecked = useSetGroceryItemChecked();
  const deleteItem = useDeleteGroceryItem();
  // FlashList recycles a deleted item's cell, so a new key resets its open swipe.
  const [swipeKey, setSwipeKey] = useState(0);

  async function deleteAndResetSwipe(): Promise<boolean> {
    const isDeleted = await deleteItem(item.id);
    if (isDeleted) setSwipeKey((key) => key + 1);
    return isDeleted;
  }

  function toggleChecked(): void {
    haptics.playEffect('selection');
    void setChecked({ id: item.id, checked: !item.checked });
  }

  const total = item.quantity === null ? null : getQuantityTotal(item.quantity);
  const sourceTitles = item.sourceRecipeIds.flatMap((id) => recipeTitles.get(id) ?? []);
  const label = [item.name, total ?? item.quantity, ...sourceTitles].filter(Boolean).join(', ');

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      <SwipeToDelete key={swipeKey} onDelete={deleteAndResetSwipe}>
        {(deleteActionProps) => (
          <View style={styles.row}>
            <Touchable
              {...deleteActionProps}
              role="checkbox"
              aria-label={label}
              aria-checked={item.checked}
              onPress={toggleChecked}
              style={styles.checkTarget}
            >
              <CheckMark isChecked={item.checked} />
              <GroceryItemText item={item} total={total} sourceTitles={sourceTitles} />
            </Touchable>
            <Touchable
              aria-label={GROCERY_STRINGS.edit(item.name)}
              onPress={() => onEdit(item)}
              style={styles.editTarget}
            >
              <Icon name="create-outline" size={18} color="textTertiary" />
            </Touchable>
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.xl,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: { flexDirection: 'row' },
  checkTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  editTarget: { width: 46, alignItems: 'center', justifyContent: 'center' },
}));
