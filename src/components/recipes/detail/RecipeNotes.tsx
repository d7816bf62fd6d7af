import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ALLERGEN_LABELS, EQUIPMENT_LABELS, joinDetails } from '@/constants/strings/common';
import { RECIPE_STRINGS as STRINGS, SAFETY_NOTES } from '@/constants/strings/recipes';
import { getRecipeAllergens } from '@/domain/food/allergens';
import { getRecipeSafetyNoteIds } from '@/domain/food/safetyNotes';

import { AppText } from '../../common/AppText';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { InfoRow } from './InfoRow';
import type { RecipeSectionProps } from './recipeSectionProps';

export function RecipeNotes({ recipe, ingredientsById }: RecipeSectionProps): ReactElement {
  const safetyNoteIds = getRecipeSafetyNoteIds(recipe, ingredientsById);
  const allergens = getRecipeAllergens(recipe, ingredientsById).map((id) => ALLERGEN_LABELS[id]);
  const allergenText =
    allergens.length > 0 ? STRINGS.containsAllergens(allergens) : STRINGS.noListedAllergens;
  const equipmentText = joinDetails(...recipe.equipmentIds.map((id) => EQUIPMENT_LABELS[id]));
  return (
    <>
      <View>
        <SectionHeader title={STRINGS.goodToKnow} />
        <RowGroup>
          <InfoRow
            icon="construct"
            title={STRINGS.equipment}
            message={equipmentText || STRINGS.noEquipment}
          />
          <InfoRow
            icon="alert-circle"
            title={STRINGS.allergens}
            message={`${allergenText} ${STRINGS.checkLabels}`}
          />
          <InfoRow icon="file-tray" title={STRINGS.storage} message={recipe.storageNote} />
        </RowGroup>
      </View>
      {safetyNoteIds.length > 0 && (
        <View>
          <SectionHeader title={STRINGS.takeCare} />
          <RowGroup>
            {safetyNoteIds.map((noteId) => (
              <InfoRow key={noteId} icon="warning" color="workout" {...SAFETY_NOTES[noteId]} />
            ))}
          </RowGroup>
        </View>
      )}
      <AppText variant="caption" color="textTertiary">
        {STRINGS.nutritionCredit}
      </AppText>
    </>
  );
}
