import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { useOpenTab } from '@/hooks/useOpenTab';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../layout/ScrollContent';

export function EmptyGroceryList(): ReactElement {
  const openTab = useOpenTab();
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <EmptyState title={GROCERY_STRINGS.empty}>
        <Button label={GROCERY_STRINGS.browseRecipes} onPress={() => openTab('recipes')} />
        <Button
          label={GROCERY_STRINGS.shopForPlan}
          variant="secondary"
          onPress={() => router.navigate(ROUTES.shopping)}
        />
      </EmptyState>
    </ScrollContent>
  );
}
