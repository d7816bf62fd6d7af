import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SPACING } from '@/constants/tokens';
import { formatGroceryQuantity } from '@/domain/grocery/groceryList';
import type { GroceryChange } from '@/domain/grocery/groceryMerge';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface AddItemStatusProps {
  change: GroceryChange;
}

function describeChange({ previousItem, item }: GroceryChange): string {
  if (!previousItem) return GROCERY_STRINGS.addedToAisle(item.name, item.aisle);
  if (item.quantity === null || item.quantity === previousItem.quantity) {
    return GROCERY_STRINGS.alreadyListed(item.name);
  }
  return GROCERY_STRINGS.merged(item.name, formatGroceryQuantity(item.quantity));
}

/** Says where a typed item went, since its row may be off screen. */
export function AddItemStatus({ change }: AddItemStatusProps): ReactElement {
  const message = describeChange(change);
  useAnnouncement(message);
  return (
    <View style={styles.status}>
      <Icon name="checkmark-circle" size={15} color="success" />
      <AppText variant="footnote" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});
