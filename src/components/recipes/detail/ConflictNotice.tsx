import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ALLERGEN_LABELS, EQUIPMENT_LABELS } from '@/constants/strings/common';
import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import { RADII } from '@/constants/tokens';
import { getRecipeConflicts, type FoodPreferences } from '@/domain/foodPreferences';
import { getIngredient } from '@/domain/ingredient';
import { createThemedStyles } from '@/hooks/useTheme';

import { Notice } from '../../common/Notice';
import type { RecipeSectionProps } from './recipeSectionProps';

interface ConflictNoticeProps extends RecipeSectionProps {
  preferences: FoodPreferences;
}

const STRINGS = RECIPE_STRINGS.conflict;

export function ConflictNotice({
  recipe,
  ingredientsById,
  preferences,
}: ConflictNoticeProps): ReactElement | null {
  const styles = useStyles();
  const conflicts = getRecipeConflicts(recipe, preferences, ingredientsById);
  const allergens = conflicts.allergens.map((allergen) => ALLERGEN_LABELS[allergen]);
  const dislikes = conflicts.dislikedIngredientIds.map(
    (id) => getIngredient(ingredientsById, id).pluralName,
  );
  const equipment = conflicts.missingEquipmentIds.map((id) => EQUIPMENT_LABELS[id]);
  const reasons = [
    allergens.length > 0 && STRINGS.allergens(allergens),
    dislikes.length > 0 && STRINGS.dislikes(dislikes),
    equipment.length > 0 && STRINGS.equipment(equipment),
  ].filter(Boolean);
  if (reasons.length === 0) return null;

  return (
    <View role="alert" style={styles.outline}>
      <Notice icon="warning" color="error" title={STRINGS.title} message={reasons.join('\n')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { borderRadius: RADII.input + 1, borderWidth: 1, borderColor: colors.error },
}));
