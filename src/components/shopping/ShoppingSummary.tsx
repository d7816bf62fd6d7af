import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { formatDayNumbers, SHOPPING_STRINGS } from '@/constants/strings/shopping';
import { getRemainingDays } from '@/domain/grocery/shoppingDays';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { ShoppingPreview } from '@/hooks/useShoppingPreview';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface ShoppingSummaryProps {
  preview: ShoppingPreview;
  weekNumber: number | null;
}

/** The heading of the list, or the reason why the list is empty. */
export function ShoppingSummary({ preview, weekNumber }: ShoppingSummaryProps): ReactElement {
  const openTab = useOpenTab();
  const { days, selectedDays, items } = preview;
  if (items.length > 0) {
    return (
      <View>
        <AppText role="heading" variant="heading">
          {formatDayNumbers(selectedDays.map(({ dayNumber }) => dayNumber))}
        </AppText>
        <AppText variant="footnote" color="textTertiary">
          {SHOPPING_STRINGS.listHint}
        </AppText>
      </View>
    );
  }
  if (selectedDays.length > 0) {
    return (
      <EmptyState isCompact {...SHOPPING_STRINGS.noMeals}>
        <Button
          label={SHOPPING_STRINGS.preferences}
          size="medium"
          onPress={() => router.navigate(ROUTES.foodPreferences)}
        />
      </EmptyState>
    );
  }

  const remainingDays = getRemainingDays(days, weekNumber);
  if (remainingDays.length === 0 || remainingDays.some(({ status }) => status !== 'added')) {
    return <EmptyState isCompact {...SHOPPING_STRINGS.noDays} />;
  }
  const { title, message, action } = SHOPPING_STRINGS.allAdded;
  return (
    <EmptyState isCompact title={title(weekNumber)} message={message}>
      <Button label={action} icon="basket" size="medium" onPress={() => openTab('grocery')} />
    </EmptyState>
  );
}
