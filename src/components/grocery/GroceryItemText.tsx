import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SPACING } from '@/constants/tokens';
import type { GroceryItem } from '@/domain/grocery/grocery';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../common/AppText';

interface GroceryItemTextProps {
  item: GroceryItem;
  /** The sum of a merged quantity, when its terms can be added. */
  total: string | null;
  sourceTitles: string[];
}

/** A staple can come from dozens of recipes; the edit sheet lists them all. */
const MAX_LISTED_SOURCE_COUNT = 3;

const MAX_SIDE_QUANTITY_LENGTH = 18;
const MAX_NARROW_SIDE_QUANTITY_LENGTH = 9;

export function GroceryItemText({ item, total, sourceTitles }: GroceryItemTextProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxSideLength = useIsNarrowWindow()
    ? MAX_NARROW_SIDE_QUANTITY_LENGTH
    : MAX_SIDE_QUANTITY_LENGTH;
  const isLongQuantity = (quantity: string | null): boolean =>
    quantity !== null && quantity.length > maxSideLength;
  const color = item.checked ? 'textTertiary' : 'text';
  const listedTitles = sourceTitles.slice(0, MAX_LISTED_SOURCE_COUNT);

  // A long quantity goes below the name, where it has the full width.
  const isStacked = isLargeText || isLongQuantity(total ?? item.quantity);
  const isSumStacked = isStacked || isLongQuantity(item.quantity);
  const amount = item.quantity !== null && (
    <AppText
      variant="label"
      color={isStacked && !item.checked ? 'accent' : color}
      style={!isStacked && styles.sideText}
    >
      {total ?? item.quantity}
    </AppText>
  );
  const sum = total !== null && (
    <AppText variant="footnote" color="textTertiary" style={!isSumStacked && styles.sideText}>
      {item.quantity}
    </AppText>
  );
  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        <AppText variant="label" color={color} style={item.checked && styles.checked}>
          {item.name}
        </AppText>
        {isStacked && amount}
        {isSumStacked && sum}
        {listedTitles.length > 0 && (
          <AppText variant="footnote" color="textTertiary" numberOfLines={2}>
            {GROCERY_STRINGS.sources(listedTitles, sourceTitles.length - listedTitles.length)}
          </AppText>
        )}
      </View>
      {!isStacked && amount && (
        <View style={styles.side}>
          {amount}
          {!isSumStacked && sum}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  main: { flex: 1, gap: 1 },
  side: { maxWidth: '50%', gap: 1 },
  sideText: { textAlign: 'right' },
  checked: { textDecorationLine: 'line-through' },
});
