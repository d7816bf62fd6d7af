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

export function GroceryItemText({ item, total, sourceTitles }: GroceryItemTextProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = item.checked ? 'textTertiary' : 'text';
  const listedTitles = sourceTitles.slice(0, MAX_LISTED_SOURCE_COUNT);
  const lineStyle = !isLargeText && styles.line;
  const startStyle = !isLargeText && styles.start;
  const endStyle = !isLargeText && styles.end;
  return (
    <View style={styles.text}>
      <View style={lineStyle}>
        <AppText variant="label" color={color} style={[startStyle, item.checked && styles.checked]}>
          {item.name}
        </AppText>
        {item.quantity !== null && (
          <AppText variant="label" color={color} style={endStyle}>
            {total ?? item.quantity}
          </AppText>
        )}
      </View>
      <View style={lineStyle}>
        {listedTitles.length > 0 && (
          <AppText variant="footnote" color="textTertiary" style={startStyle}>
            {GROCERY_STRINGS.sources(listedTitles, sourceTitles.length - listedTitles.length)}
          </AppText>
        )}
        {total !== null && (
          <AppText variant="footnote" color="textTertiary" style={endStyle}>
            {item.quantity}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.md },
  start: { flex: 1 },
  end: { maxWidth: '50%', textAlign: 'right' },
  checked: { textDecorationLine: 'line-through' },
});
