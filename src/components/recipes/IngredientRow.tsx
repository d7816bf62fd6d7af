import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/constants/strings/common';
import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import type { Ingredient } from '@/domain/food/ingredient';
import {
  formatIngredientQuantity,
  getIngredientDisplayName,
} from '@/domain/quantity/quantityFormat';
import type { RecipeIngredient } from '@/domain/recipe/recipe';
import { capitalizeFirstLetter } from '@/domain/text';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from '../common/AppText';

interface IngredientRowProps {
  ingredient: Ingredient;
  /** Already scaled to the chosen servings. */
  line: RecipeIngredient;
  /** Larger type, to be read from across the worktop. */
  isProminent?: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function IngredientRow({
  ingredient,
  line: { amount, unit, preparation, isOptional },
  isProminent = false,
  children,
}: IngredientRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const quantity = formatIngredientQuantity(ingredient, amount, unit, useUnitSystem());
  const name = getIngredientDisplayName(ingredient, amount, unit);
  const details = joinDetails(preparation, isOptional && RECIPE_STRINGS.optional);
  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <View
        accessible
        role="group"
        aria-label={[`${quantity} ${name}`, details].filter(Boolean).join(', ')}
        style={[styles.description, isLargeText && styles.stacked]}
      >
        <AppText
          variant={isProminent ? 'heading' : 'label'}
          color="accent"
          style={!isLargeText && (isProminent ? styles.prominentQuantity : styles.quantity)}
        >
          {quantity}
        </AppText>
        <View style={styles.names}>
          <AppText variant={isProminent ? 'subheading' : 'body'}>
            {capitalizeFirstLetter(name)}
          </AppText>
          {details !== '' && (
            <AppText variant={isProminent ? 'body' : 'footnote'} color="textTertiary">
              {details}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm, minHeight: 48 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  quantity: { minWidth: 68 },
  prominentQuantity: { minWidth: 92 },
  names: { flexShrink: 1, maxWidth: '100%' },
});
