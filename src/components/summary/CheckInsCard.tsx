import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENERGY_LEVEL_LABELS } from '@/constants/strings/checkIn';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SUMMARY_STRINGS } from '@/constants/strings/summary';
import { SPACING } from '@/constants/tokens';
import { ENERGY_LEVELS } from '@/domain/checkIn';
import { getCleanseDayNumber } from '@/domain/cleanse';
import type { CleanseStatistics } from '@/domain/cleanseStatistics';
import type { LocalDate } from '@/domain/localDate';

import { DayBarChart } from '../charts/DayBarChart';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { CardHeading } from '../common/CardHeading';
import { CheckInNoteRow } from './CheckInNoteRow';

interface CheckInsCardProps {
  statistics: CleanseStatistics;
  onEdit: (date: LocalDate) => void;
}

const STRINGS = SUMMARY_STRINGS.checkIns;

/** Every check-in is a bar; one that has a note is also a row. */
export function CheckInsCard({ statistics, onEdit }: CheckInsCardProps): ReactElement {
  const { cleanse, checkIns } = statistics;
  const bars = checkIns.map((checkIn) => ({
    checkIn,
    dayNumber: getCleanseDayNumber(cleanse.startDate, checkIn.date),
    value: checkIn.energyLevel,
  }));
  const spokenDays = bars.map(
    ({ dayNumber, value }) => `${COMMON_STRINGS.day(dayNumber)} ${ENERGY_LEVEL_LABELS[value]}`,
  );
  const hasCheckIns = checkIns.length > 0;

  return (
    <RowGroup>
      <View style={styles.chart}>
        <CardHeading
          icon={{ name: 'flash', color: 'accent' }}
          title={STRINGS.title}
          detail={hasCheckIns ? STRINGS.energyByDay : undefined}
        />
        {hasCheckIns ? (
          <DayBarChart
            bars={bars}
            minAxisValue={ENERGY_LEVELS.length}
            color="accent"
            label={STRINGS.summary(spokenDays)}
          />
        ) : (
          <AppText color="textSecondary">{STRINGS.empty}</AppText>
        )}
      </View>
      {bars
        .filter(({ checkIn }) => checkIn.note !== null)
        .map(({ checkIn, dayNumber }) => (
          <CheckInNoteRow
            key={checkIn.date}
            checkIn={checkIn}
            dayNumber={dayNumber}
            onEdit={() => onEdit(checkIn.date)}
          />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, padding: SPACING.lg },
});
