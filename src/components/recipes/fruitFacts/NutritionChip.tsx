import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FRUIT_FACTS_STRINGS } from '@/constants/strings/fruitFacts';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

interface NutritionChipProps {
  fruitName: string;
  onPress: () => void;
}

export function NutritionChip({ fruitName, onPress }: NutritionChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={FRUIT_FACTS_STRINGS.chipName(fruitName)}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name="leaf" size={14} color="success" />
        <AppText variant="smallLabel" color="success">
          {FRUIT_FACTS_STRINGS.chip}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.pageControl,
  },
}));
