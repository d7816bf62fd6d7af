import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/constants/strings/common';
import { COOKING_STRINGS, RECIPE_STRINGS } from '@/constants/strings/recipes';
import { FONT_FAMILIES, SPACING } from '@/constants/tokens';
import { getIngredient, type IngredientsById } from '@/domain/food/ingredient';
import type { CookingStep } from '@/domain/recipe/cookingSteps';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../../common/AppText';
import { GroupLabel } from '../../common/GroupLabel';
import { RowGroup } from '../../common/RowGroup';
import { ScrollContent } from '../../layout/ScrollContent';
import { IngredientRow } from '../IngredientRow';

interface CookingStepViewProps {
  step: CookingStep;
  methodStepCount: number;
  ingredientsById: IngredientsById;
  /** Shown below the ingredients. */
  children?: ReactNode;
}

export function CookingStepView({
  step,
  methodStepCount,
  ingredientsById,
  children,
}: CookingStepViewProps): ReactElement {
  const heading =
    step.kind === 'method'
      ? COOKING_STRINGS.step(step.stepNumber, methodStepCount)
      : joinDetails(RECIPE_STRINGS.beforeYouStart, RECIPE_STRINGS.leadTime(step.leadMinutes));
  useAnnouncement(`${heading}. ${step.text}`);

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.group}>
        <AppText
          role="heading"
          variant="subheading"
          color={step.kind === 'method' ? 'accent' : 'water'}
        >
          {heading}
        </AppText>
        <AppText variant="title" style={styles.instruction}>
          {step.text}
        </AppText>
      </View>
      {step.ingredients.length > 0 && (
        <View style={styles.group}>
          <GroupLabel>{COOKING_STRINGS.stepIngredients}</GroupLabel>
          <RowGroup>
            {step.ingredients.map((line) => (
              <View key={line.ingredientId} style={styles.ingredient}>
                <IngredientRow
                  isProminent
                  ingredient={getIngredient(ingredientsById, line.ingredientId)}
                  line={line}
                />
              </View>
            ))}
          </RowGroup>
        </View>
      )}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
  group: { gap: SPACING.sm },
  instruction: { fontFamily: FONT_FAMILIES.regular, lineHeight: 33 },
  ingredient: { paddingHorizontal: SPACING.lg },
});
