import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RECIPE_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { RADII, SPACING } from '@/constants/tokens';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { InfoRow } from './InfoRow';

interface MethodSectionProps {
  recipe: StoredRecipe;
  onStartCooking: () => void;
}

const PREPARATION_ICONS = { soak: 'water', freeze: 'snow' } as const;

export function MethodSection({ recipe, onStartCooking }: MethodSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title={STRINGS.method}>
        <Button
          variant="secondary"
          size="small"
          icon="play"
          label={STRINGS.startCooking}
          onPress={onStartCooking}
        />
      </SectionHeader>
      {recipe.advancePreparations.length > 0 && (
        <RowGroup>
          {recipe.advancePreparations.map(({ ingredientId, method, instruction, leadMinutes }) => (
            <InfoRow
              key={ingredientId}
              icon={PREPARATION_ICONS[method]}
              color="water"
              title={STRINGS.leadTime(leadMinutes)}
              message={instruction}
            />
          ))}
        </RowGroup>
      )}
      {recipe.steps.map(({ text }, index) => (
        <View key={text} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="smallLabel" color="accent" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="article" style={styles.stepText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 14 },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.tabIndicator,
  },
  stepText: { flex: 1, paddingTop: 1 },
}));
