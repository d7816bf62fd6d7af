import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import { RADII } from '@/constants/tokens';
import { getRecipeConflicts, type FoodPreferences } from '@/domain/food/foodPreferences';
import { createThemedStyles } from '@/hooks/useTheme';

import { Notice } from '../../common/Notice';
import { describeConflicts } from '../describeConflicts';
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
  const reasons = describeConflicts(conflicts, ingredientsById);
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
