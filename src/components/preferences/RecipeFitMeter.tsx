import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import { RADII, SPACING } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';

interface RecipeFitMeterProps {
  fitCount: number;
  recipeCount: number;
}

/** A week of four meals a day needs this many recipes to repeat none. */
const MIN_VARIED_RECIPE_COUNT = 28;

export function RecipeFitMeter({ fitCount, recipeCount }: RecipeFitMeterProps): ReactElement {
  const styles = useStyles();
  const hasFewRecipes = fitCount < MIN_VARIED_RECIPE_COUNT;
  const fitText = FOOD_PREFERENCES_STRINGS.fitCount(fitCount, recipeCount);
  useChangeAnnouncement(fitText);
  return (
    <View style={styles.meter}>
      <AppText variant="label" isTabular>
        {fitText}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            hasFewRecipes && styles.lowFill,
            { width: `${(100 * fitCount) / recipeCount}%` },
          ]}
        />
      </View>
      {hasFewRecipes && (
        <AppText variant="footnote" color="textSecondary">
          {FOOD_PREFERENCES_STRINGS.fewFit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    gap: 6,
    marginTop: -SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  track: { height: 6, borderRadius: RADII.round, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.accent },
  lowFill: { backgroundColor: colors.workout },
}));
