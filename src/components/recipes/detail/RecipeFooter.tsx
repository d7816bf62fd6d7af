import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import { createRecipeGroceryAdditions } from '@/domain/grocery/groceryAdditions';
import { useNewestCleanse } from '@/hooks/queries/useCleanses';
import { useAddGroceryItems } from '@/hooks/queries/useGrocery';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';
import { requestConfirmation } from '@/store/overlayStore';

import { Button } from '../../common/Button';
import { pageStyles } from '../../layout/pageStyles';
import type { RecipeSectionProps } from './recipeSectionProps';
import type { RecipeSheetRequest } from './RecipeSheet';

interface RecipeFooterProps extends RecipeSectionProps {
  servings: number;
  onOpenSheet: (request: RecipeSheetRequest) => void;
}

export function RecipeFooter({
  recipe,
  ingredientsById,
  servings,
  onOpenSheet,
}: RecipeFooterProps): ReactElement {
  const cleanse = useNewestCleanse();
  const currentDate = useCurrentDate();
  const unitSystem = useUnitSystem();
  const { formatDate } = useRegionFormat();
  const addGroceryItems = useAddGroceryItems();

  function addToGroceries(): Promise<boolean> {
    return addGroceryItems(
      createRecipeGroceryAdditions(recipe, servings, unitSystem, ingredientsById),
    );
  }

  async function logAsMeal(): Promise<void> {
    if (cleanse?.status === 'active') {
      onOpenSheet({ kind: 'meal', cleanse, date: currentDate });
    } else if (cleanse?.status === 'planned') {
      const prompt = STRINGS.plannedCleanse(formatDate(cleanse.startDate, 'weekdayDayMonth'));
      if (await requestConfirmation(prompt)) onOpenSheet({ kind: 'plan' });
    } else if (await requestConfirmation(STRINGS.noCleanse)) {
      onOpenSheet({ kind: 'startCleanse' });
    }
  }

  return (
    <View style={pageStyles.wrappingRow}>
      <Button
        variant="secondary"
        size="medium"
        label={STRINGS.addToGroceries}
        onPress={addToGroceries}
        style={styles.button}
      />
      <Button size="medium" label={STRINGS.logAsMeal} onPress={logAsMeal} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
