import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { SHOPPING_STRINGS } from '@/constants/strings/shopping';
import { isCheckedByDefault } from '@/domain/grocery/shoppingList';
import { useOpenCleanse } from '@/hooks/queries/useCleanses';
import { useAddPlanToGroceryList } from '@/hooks/queries/useShopping';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useShoppingPreview } from '@/hooks/useShoppingPreview';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ShoppingDayPicker } from './ShoppingDayPicker';
import { ShoppingItemList } from './ShoppingItemList';
import { ShoppingSummary } from './ShoppingSummary';

interface ShoppingScreenProps {
  /** The week whose days start selected; null selects the next seven days that need shopping. */
  weekNumber: number | null;
}

export function ShoppingScreen({ weekNumber }: ShoppingScreenProps): ReactElement {
  const cleanse = useOpenCleanse();
  const preview = useShoppingPreview(cleanse, weekNumber);
  const openTab = useOpenTab();
  const addPlan = useAddPlanToGroceryList(() => openTab('grocery'));
  // Keyed by ingredient id, so that a choice outlives a change of days.
  const [checkOverrides, setCheckOverrides] = useState<Record<string, boolean>>({});

  const header = (
    <BackHeader
      title={SHOPPING_STRINGS.title}
      subtitle={preview && SHOPPING_STRINGS.household(preview.householdSize)}
    >
      <IconButton
        icon="options-outline"
        label={SHOPPING_STRINGS.preferences}
        onPress={() => router.navigate(ROUTES.foodPreferences)}
      />
    </BackHeader>
  );
  if (!preview) return <Screen header={header} />;

  const { items, selectedDays } = preview;
  const checkedItems = items.filter(
    (item) => checkOverrides[item.ingredientId] ?? isCheckedByDefault(item),
  );

  function setItemChecked(ingredientId: string, isChecked: boolean): void {
    setCheckOverrides((overrides) => ({ ...overrides, [ingredientId]: isChecked }));
  }

  function addCheckedItems(): Promise<boolean> {
    return addPlan({
      cleanseId: cleanse?.id ?? null,
      days: selectedDays.map((day) => ({
        dayNumber: day.dayNumber,
        servings: day.servingsAfterAdding,
      })),
      items: checkedItems,
    });
  }

  const addLabel =
    checkedItems.length > 0
      ? SHOPPING_STRINGS.add(checkedItems.length)
      : SHOPPING_STRINGS.markAdded;
  return (
    <Screen
      header={header}
      footer={
        items.length > 0 && <Button label={addLabel} icon="basket" onPress={addCheckedItems} />
      }
    >
      <ShoppingItemList
        items={items}
        checkedItems={checkedItems}
        header={
          <>
            <ShoppingDayPicker preview={preview} startDate={cleanse?.startDate ?? null} />
            <ShoppingSummary preview={preview} weekNumber={weekNumber} />
          </>
        }
        onChange={setItemChecked}
      />
    </Screen>
  );
}
