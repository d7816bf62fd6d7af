import type { ReactElement } from 'react';

import { AISLE_LABELS, GROCERY_STRINGS } from '@/constants/strings/grocery';
import type { GroceryItem } from '@/domain/grocery/grocery';
import { formatGroceryListText } from '@/domain/grocery/groceryList';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';

import { IconButton } from '../common/IconButton';

interface ShareListButtonProps {
  items: GroceryItem[];
}

const TEXT_LABELS = { title: GROCERY_STRINGS.shareTitle, aisles: AISLE_LABELS };

export function ShareListButton({ items }: ShareListButtonProps): ReactElement {
  const { shareText } = useServices();
  const reportError = useErrorReporter(GROCERY_STRINGS.shareFailed);
  const shareList = useExclusiveAction(() =>
    shareText(formatGroceryListText(items, TEXT_LABELS)).catch(reportError),
  );
  return <IconButton icon="share-outline" label={GROCERY_STRINGS.share} onPress={shareList} />;
}
