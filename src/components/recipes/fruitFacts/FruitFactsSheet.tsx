import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { FRUIT_FACTS_STRINGS as STRINGS } from '@/constants/strings/fruitFacts';
import { SPACING } from '@/constants/tokens';
import { correctFacts, type CorrectedFacts, type FruitIngredient } from '@/domain/food/fruitFacts';
import { getLocalDate } from '@/domain/localDate';
import { capitalizeFirstLetter } from '@/domain/text';
import { useFruitFacts } from '@/hooks/queries/useFruitFacts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useSheet } from '@/hooks/useSheet';
import { useThemeColors } from '@/hooks/useTheme';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../overlays/Sheet';
import { FactGrid } from './FactGrid';

interface FruitFactsSheetProps {
  fruit: FruitIngredient;
  onClose: () => void;
}

function formatCredit({ nutritionSource, isTaxonomyCorrected }: CorrectedFacts): string {
  const nutritionCredit = STRINGS.nutritionCredits[nutritionSource];
  if (isTaxonomyCorrected) return `${nutritionCredit} ${STRINGS.taxonomyCorrected}`;
  return nutritionSource === 'usda'
    ? `${nutritionCredit} ${STRINGS.taxonomyCredit}`
    : nutritionCredit;
}

export function FruitFactsSheet({ fruit, onClose }: FruitFactsSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const colors = useThemeColors();
  const { formatDate } = useRegionFormat();
  const { result, reload } = useFruitFacts(fruit.fruitKey);
  const facts = result ? correctFacts(result.facts, fruit) : undefined;
  useAnnouncement(result === null ? STRINGS.unavailable : undefined);

  return (
    <Sheet controller={sheet} title={capitalizeFirstLetter(fruit.name)} subtitle={STRINGS.subtitle}>
      {result?.isStale && (
        <Notice
          icon="cloud-offline"
          color="workout"
          title={STRINGS.staleTitle(formatDate(getLocalDate(result.fetchedAt), 'dayMonthYear'))}
          message={STRINGS.staleMessage}
        />
      )}
      {result === null ? (
        <EmptyState isCompact title={STRINGS.unavailable} message={STRINGS.unavailableHint}>
          <Button
            variant="secondary"
            size="medium"
            label={COMMON_STRINGS.tryAgain}
            onPress={reload}
          />
        </EmptyState>
      ) : (
        <>
          <FactGrid facts={facts} />
          <View style={styles.status}>
            {!facts && <ActivityIndicator aria-hidden color={colors.accent} />}
            <AppText variant="footnote" color="textTertiary" style={styles.statusText}>
              {facts ? formatCredit(facts) : STRINGS.loading}
            </AppText>
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SPACING.xl },
  statusText: { flex: 1 },
});
