import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { SPACING } from '@/constants/tokens';
import { getCleanseDayNumber } from '@/domain/cleanse';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { useMealForm, type MealFormOptions } from '@/hooks/forms/useMealForm';
import { useDeleteMeal } from '@/hooks/queries/useMeals';
import { useCleanseDayLabel } from '@/hooks/useCleanseDayLabel';
import { useSheet } from '@/hooks/useSheet';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TimeButton } from '../common/TimeButton';
import { DeleteEntryButton } from '../overlays/DeleteEntryButton';
import { Sheet } from '../overlays/Sheet';
import { MealSearchResults } from './MealSearchResults';
import { MealSuggestions } from './MealSuggestions';

interface MealSheetProps extends MealFormOptions {
  onSaved?: () => void;
  onClose: () => void;
}

const STRINGS = MEAL_STRINGS.sheet;

export function MealSheet({ onSaved, onClose, ...options }: MealSheetProps): ReactElement {
  const { cleanse, date, entry } = options;
  const sheet = useSheet(onClose);
  const deleteMeal = useDeleteMeal();
  const { control, isDirty, getDefaultTime, submit } = useMealForm(options, async () => {
    await sheet.close();
    onSaved?.();
  });
  const slot = useController({ control, name: 'slot' }).field;
  const time = useController({ control, name: 'time' }).field;
  const eaten = useController({ control, name: 'eaten' }).field;
  const { field: food, fieldState: foodState } = useController({ control, name: 'food' });

  const footer = (
    <>
      <View style={styles.details}>
        <TimeButton
          label={STRINGS.time}
          time={time.value ?? getDefaultTime(slot.value)}
          onChange={time.onChange}
        />
        <View style={styles.eaten}>
          <AppText variant="label" aria-hidden>
            {STRINGS.eaten}
          </AppText>
          <Checkbox label={STRINGS.eaten} isChecked={eaten.value} onChange={eaten.onChange} />
        </View>
      </View>
      <Button label={STRINGS.save} onPress={submit} />
    </>
  );

  return (
    <Sheet
      controller={sheet}
      title={entry ? STRINGS.editTitle : STRINGS.addTitle}
      subtitle={useCleanseDayLabel(cleanse, date)}
      hasUnsavedChanges={isDirty}
      isFullHeight
      headerActions={
        entry && (
          <DeleteEntryButton
            label={STRINGS.delete}
            sheet={sheet}
            onDelete={() => deleteMeal(entry)}
          />
        )
      }
      footer={footer}
    >
      <SegmentedControl
        label={STRINGS.slot}
        values={MEAL_SLOTS}
        selectedValue={slot.value}
        getLabel={(value) => MEAL_SLOT_LABELS[value]}
        onChange={slot.onChange}
      />
      <SearchField
        label={STRINGS.search}
        autoCapitalize="sentences"
        returnKeyType="done"
        value={food.value.text}
        error={foodState.error?.message}
        onChangeText={(text) => food.onChange({ recipe: null, text })}
      />
      {food.value.text.trim() === '' ? (
        <MealSuggestions
          cleanseId={cleanse.id}
          dayNumber={getCleanseDayNumber(cleanse.startDate, date)}
          slot={slot.value}
          initialRecipe={entry?.recipe ?? options.recipe ?? null}
          selectedFood={food.value}
          onSelect={food.onChange}
        />
      ) : (
        <MealSearchResults selectedFood={food.value} onSelect={food.onChange} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  eaten: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
