import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUMMARY_STRINGS, SUMMARY_TITLES } from '@/constants/strings/summary';
import { SPACING } from '@/constants/tokens';
import { getCleanseWindow, getLastLoggableDayNumber, getMascotLeafCount } from '@/domain/cleanse';
import { sumDailyMeasure, type CleanseStatistics } from '@/domain/cleanseStatistics';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useServices } from '@/hooks/useServices';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Mascot } from '../common/Mascot';
import { BackButton } from '../layout/BackButton';

interface SummaryHeroProps {
  statistics: CleanseStatistics;
}

export function SummaryHero({ statistics: { cleanse, days } }: SummaryHeroProps): ReactElement {
  const currentDate = useCurrentDate();
  const { formatDateRange } = useRegionFormat();
  const { shareText } = useServices();
  const elapsedDayCount = getLastLoggableDayNumber(cleanse, currentDate);
  const dateRange = formatDateRange(getCleanseWindow(cleanse), currentDate);

  const shareSummary = useExclusiveAction(() =>
    shareText(
      SUMMARY_STRINGS.sharedText({
        dateRange,
        elapsedDayCount,
        eatenMealCount: sumDailyMeasure(days, 'eatenMealCount'),
        glassCount: sumDailyMeasure(days, 'glassCount'),
        workoutMinutes: sumDailyMeasure(days, 'workoutMinutes'),
      }),
    ),
  );

  return (
    <View style={styles.hero}>
      <View style={styles.topRow}>
        <BackButton />
        <Mascot height={120} leafCount={getMascotLeafCount(elapsedDayCount)} />
        <IconButton icon="share-outline" label={SUMMARY_STRINGS.share} onPress={shareSummary} />
      </View>
      <AppText role="heading" variant="largeTitle" isCentered>
        {SUMMARY_TITLES[cleanse.status](elapsedDayCount)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {dateRange}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingBottom: SPACING.xs },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
});
