import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { RECIPE_IMAGES } from '@/constants/recipeImages';
import { RADII } from '@/constants/tokens';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface RecipeThumbnailProps {
  /** Null, or a recipe with no image, shows the tile for a free-text meal. */
  recipeId: string | null;
  size?: DimensionValue;
}

export function RecipeThumbnail({ recipeId, size = 52 }: RecipeThumbnailProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  const source = recipeId === null ? undefined : RECIPE_IMAGES[recipeId]?.thumbnail;
  if (source === undefined) {
    return (
      <LinearGradient
        colors={[colors.primaryGradientEnd, colors.primary]}
        style={[styles.thumbnail, styles.tile, { width: size }]}
      >
        <View style={styles.plate}>
          <Icon name="restaurant" size={18} color="primary" />
        </View>
      </LinearGradient>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={recipeId}
      accessibilityLabel=""
      accessible={false}
      style={[styles.thumbnail, { width: size }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { aspectRatio: 1, borderRadius: RADII.thumbnail, backgroundColor: colors.control },
  tile: { alignItems: 'center', justifyContent: 'center' },
  plate: {
    width: '72%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.speechBubble,
  },
}));
