import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { useClearAllGroceryItems, useClearCheckedGroceryItems } from '@/hooks/queries/useGrocery';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSheet } from '@/hooks/useSheet';
import { requestConfirmation } from '@/store/overlayStore';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../overlays/Sheet';

interface ListOptionsSheetProps {
  itemCount: number;
  checkedCount: number;
  onClose: () => void;
}

export function ListOptionsSheet({
  itemCount,
  checkedCount,
  onClose,
}: ListOptionsSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const clearCheckedItems = useClearCheckedGroceryItems();
  const clearAllItems = useClearAllGroceryItems();

  const openShopping = useExclusiveAction(async () => {
    await sheet.close();
    router.navigate(ROUTES.shopping);
  });

  const clearChecked = useExclusiveAction(async () => {
    if (await clearCheckedItems()) await sheet.close();
  });

  const confirmAndClearAll = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: GROCERY_STRINGS.clearAllTitle,
      message: GROCERY_STRINGS.clearAllMessage(itemCount),
      confirmLabel: GROCERY_STRINGS.clearAllConfirm,
      isDestructive: true,
    });
    if (isConfirmed && (await clearAllItems())) await sheet.close();
  });

  return (
    <Sheet controller={sheet} title={GROCERY_STRINGS.options}>
      <View>
        <ListRow
          title={GROCERY_STRINGS.shopForPlan}
          subtitle={GROCERY_STRINGS.shopForPlanHint}
          leading={<IconTile icon="calendar" />}
          isInset={false}
          onPress={openShopping}
        />
        <ListRow
          title={GROCERY_STRINGS.clearChecked}
          subtitle={GROCERY_STRINGS.clearCheckedHint(checkedCount)}
          leading={<IconTile icon="checkmark-done" color="success" />}
          trailing={null}
          isInset={false}
          disabled={checkedCount === 0}
          onPress={clearChecked}
        />
        <ListRow
          title={GROCERY_STRINGS.clearAll}
          subtitle={GROCERY_STRINGS.clearAllHint}
          titleColor="error"
          leading={<IconTile icon="trash" color="error" />}
          trailing={null}
          isInset={false}
          onPress={confirmAndClearAll}
        />
      </View>
    </Sheet>
  );
}
