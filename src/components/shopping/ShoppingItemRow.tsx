import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/constants/strings/common';
import { SHOPPING_STRINGS } from '@/constants/strings/shopping';
import { RADII } from '@/constants/tokens';
import type { ShoppingItem } from '@/domain/grocery/shoppingList';
import { createThemedStyles } from '@/hooks/useTheme';

import { CheckMark } from '../common/CheckMark';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';

interface ShoppingItemRowProps {
  item: ShoppingItem;
  isChecked: boolean;
  /** The first and last rows of an aisle draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onChange: (ingredientId: string, isChecked: boolean) => void;
}

export function ShoppingItemRow({
  item,
  isChecked,
  isFirst,
  isLast,
  onChange,
}: ShoppingItemRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={item.name}
        titleColor={isChecked ? 'text' : 'textTertiary'}
        subtitle={joinDetails(
          item.isStaple && SHOPPING_STRINGS.staple,
          item.isOptional && SHOPPING_STRINGS.optional,
          SHOPPING_STRINGS.recipeCount(item.sourceRecipeIds.length),
        )}
        value={item.quantity}
        leading={<CheckMark isChecked={isChecked} />}
        trailing={null}
        onPress={() => onChange(item.ingredientId, !isChecked)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
