import type { ReactElement } from 'react';

import { RECIPE_LIST_STRINGS } from '@/constants/strings/recipes';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { useIsFavourite, useSetFavourite } from '@/hooks/queries/useFavourites';
import { useServices } from '@/hooks/useServices';
import { showSnackbar } from '@/store/snackbarStore';

import { IconButton } from '../common/IconButton';

interface FavouriteButtonProps {
  recipe: RecipeSummary;
  variant: 'plain' | 'onImage';
  /** Set where removing the favourite also removes this button from the screen. */
  isRemovalUndoable?: boolean;
}

export function FavouriteButton({
  recipe,
  variant,
  isRemovalUndoable = false,
}: FavouriteButtonProps): ReactElement {
  const { haptics } = useServices();
  const isFavourite = useIsFavourite(recipe.id);
  const setFavourite = useSetFavourite();
  const idleColor = variant === 'plain' ? 'textTertiary' : 'text';

  async function toggleFavourite(): Promise<void> {
    haptics.playEffect('selection');
    const isSaved = await setFavourite({ recipeId: recipe.id, isFavourite: !isFavourite });
    if (isSaved && isFavourite && isRemovalUndoable) {
      showSnackbar({
        text: RECIPE_LIST_STRINGS.favouriteRemoved,
        undo: () => setFavourite({ recipeId: recipe.id, isFavourite: true }),
      });
    }
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={RECIPE_LIST_STRINGS.favourite(recipe.title)}
      variant={variant}
      color={isFavourite ? 'favourite' : idleColor}
      isChecked={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
