import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { SPACING } from '@/constants/tokens';
import { getCleanseWeekNumber, getMascotLeafCount } from '@/domain/cleanse';
import { useGuideline } from '@/hooks/queries/useGuidelines';
import { usePlannedMeals } from '@/hooks/queries/usePlannedMeals';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MarkdownText } from '../common/MarkdownText';
import { Mascot } from '../common/Mascot';
import { RecipeLinkRow } from '../common/RecipeLinkRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

interface GuidelineScreenProps {
  dayNumber: number;
  cleanseId: string | null;
}

export function GuidelineScreen({ dayNumber, cleanseId }: GuidelineScreenProps): ReactElement {
  const guideline = useGuideline(dayNumber);
  const plannedMeals = usePlannedMeals(cleanseId, dayNumber);
  const header = (
    <BackHeader
      title={TODAY_STRINGS.dayTitle(dayNumber)}
      subtitle={COMMON_STRINGS.week(getCleanseWeekNumber(dayNumber))}
    />
  );
  if (!guideline || !plannedMeals) return <Screen header={header} />;

  const recipeRows = plannedMeals.flatMap(({ position, slot, recipe }) =>
    recipe ? (
      <RecipeLinkRow key={position} recipe={recipe} overline={MEAL_SLOT_LABELS[slot]} />
    ) : (
      []
    ),
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <View style={styles.introduction}>
          <View style={styles.titles}>
            <AppText role="heading" variant="largeTitle">
              {guideline.title}
            </AppText>
            <AppText variant="article" color="textSecondary">
              {guideline.summary}
            </AppText>
          </View>
          <Mascot height={92} leafCount={getMascotLeafCount(dayNumber)} />
        </View>
        <Card style={styles.body}>
          <MarkdownText markdown={guideline.body} />
        </Card>
        {recipeRows.length > 0 && (
          <View>
            <SectionHeader title={TODAY_STRINGS.suggestedRecipes} />
            <RowGroup>{recipeRows}</RowGroup>
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xs },
  body: { padding: SPACING.xl },
});
