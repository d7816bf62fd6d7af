import { useState, type ReactElement } from 'react';

import { TAB_TITLES } from '@/constants/strings/common';
import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import type { GroceryItem } from '@/domain/grocery/grocery';
import { countCheckedItems } from '@/domain/grocery/groceryList';
import { useGroceryItems } from '@/hooks/queries/useGrocery';
import { useRecipeTitles } from '@/hooks/queries/useRecipes';

import { IconButton } from '../common/IconButton';
import { PageHeader } from '../layout/PageHeader';
import { Screen } from '../layout/Screen';
import { AddItemForm } from './AddItemForm';
import { EditItemSheet } from './EditItemSheet';
import { EmptyGroceryList } from './EmptyGroceryList';
import { GroceryList } from './GroceryList';
import { ListOptionsSheet } from './ListOptionsSheet';
import { ShareListButton } from './ShareListButton';

function formatOverline(itemCount: number, checkedCount: number): string {
  if (itemCount === 0) return GROCERY_STRINGS.emptyOverline;
  if (checkedCount === itemCount) return GROCERY_STRINGS.allCheckedOverline;
  return GROCERY_STRINGS.remainingOverline(itemCount - checkedCount, itemCount);
}

export function GroceryScreen(): ReactElement {
  const items = useGroceryItems();
  const recipeTitles = useRecipeTitles();
  const [editedItem, setEditedItem] = useState<GroceryItem | null>(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  if (!items || !recipeTitles) return <Screen />;

  const hasItems = items.length > 0;
  const checkedCount = countCheckedItems(items);
  const header = (
    <>
      <PageHeader overline={formatOverline(items.length, checkedCount)} title={TAB_TITLES.grocery}>
        {hasItems && (
          <>
            <ShareListButton items={items} />
            <IconButton
              icon="ellipsis-horizontal"
              label={GROCERY_STRINGS.options}
              onPress={() => setIsOptionsSheetOpen(true)}
            />
          </>
        )}
      </PageHeader>
      <AddItemForm />
    </>
  );

  return (
    <Screen header={header}>
      {hasItems ? (
        <GroceryList items={items} recipeTitles={recipeTitles} onEdit={setEditedItem} />
      ) : (
        <EmptyGroceryList />
      )}
      {editedItem && (
        <EditItemSheet
          item={editedItem}
          recipeTitles={recipeTitles}
          onClose={() => setEditedItem(null)}
        />
      )}
      {isOptionsSheetOpen && (
        <ListOptionsSheet
          itemCount={items.length}
          checkedCount={checkedCount}
          onClose={() => setIsOptionsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
