import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SPACING } from '@/constants/tokens';
import type { GroceryItem } from '@/domain/grocery';
import { useIsLargeText } from '@/hooks/useIsLargeText';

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

function isLongQuantity(quantity: string | null): boolean {
  return quantity !== null && quantity.length > MAX_SIDE_QUANTITY_LENGTH;
}

export function GroceryItemText({ item, total, sourceTitles }: GroceryItemTextProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = item.checked ? 'textTertiary' : 'text';
  const listedTitles = sourceTitles.slice(0, MAX_LISTED_SOURCE_COUNT);
  const amount = total ?? item.quantity;

  // A long quantity goes on a line of its own, where it has the full width.
  const isAmountStacked = isLargeText || isLongQuantity(amount);
  const isDetailStacked = isLargeText || isLongQuantity(item.quantity);
  return (
    <View style={styles.text}>
      <View style={!isAmountStacked && styles.line}>
        <AppText
          variant="label"
          color={color}
          style={[!isAmountStacked && styles.start, item.checked && styles.checked]}
        >
          {item.name}
        </AppText>
        {amount !== null && (
          <AppText
            variant="label"
            color={isAmountStacked && !item.checked ? 'accent' : color}
            style={!isAmountStacked && styles.end}
          >
            {amount}
          </AppText>
        )}
      </View>
      <View style={isDetailStacked ? styles.reversed : styles.line}>
        {listedTitles.length > 0 && (
          <AppText variant="footnote" color="textTertiary" style={!isDetailStacked && styles.start}>
            {GROCERY_STRINGS.sources(listedTitles, sourceTitles.length - listedTitles.length)}
          </AppText>
        )}
        {total !== null && (
          <AppText variant="footnote" color="textTertiary" style={!isDetailStacked && styles.end}>
            {item.quantity}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  checked: { textDecorationLine: 'line-through' },
  reversed: { flexDirection: 'column-reverse' },
  line: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.md },
  start: { flex: 1 },
  end: { maxWidth: '50%', textAlign: 'right' },
});
