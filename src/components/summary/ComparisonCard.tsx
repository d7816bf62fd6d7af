import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SUMMARY_STRINGS } from '@/constants/strings/summary';
import { SPACING } from '@/constants/tokens';
import { getCleanseWindow } from '@/domain/cleanse';
import type { CleanseStatistics } from '@/domain/cleanseStatistics';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { createThemedStyles } from '@/hooks/useTheme';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { formatSummaryFigures } from './formatSummaryFigures';

interface ComparisonCardProps {
  statistics: CleanseStatistics;
  /** Adds a second column. */
  previousStatistics: CleanseStatistics | undefined;
}

const STRINGS = SUMMARY_STRINGS.comparison;

export function ComparisonCard({
  statistics,
  previousStatistics,
}: ComparisonCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const currentDate = useCurrentDate();
  const unitSystem = useUnitSystem();
  const { formatDateRange } = useRegionFormat();
  const figures = formatSummaryFigures(statistics, currentDate, unitSystem);
  const previousFigures =
    previousStatistics && formatSummaryFigures(previousStatistics, currentDate, unitSystem);
  const labelStyle = isLargeText ? styles.fullWidth : styles.fill;
  const valueStyle = isLargeText ? styles.fill : styles.value;

  return (
    <Card style={styles.card}>
      <CardHeading title={previousStatistics ? STRINGS.comparedTitle : STRINGS.title} />
      <View>
        {previousStatistics && (
          <View aria-hidden style={styles.row}>
            <AppText variant="caption" color="textTertiary" style={valueStyle}>
              {STRINGS.current}
            </AppText>
            <AppText variant="caption" color="textTertiary" style={valueStyle}>
              {STRINGS.previous}
            </AppText>
          </View>
        )}
        {figures.map(({ label, value }, index) => {
          const previousValue = previousFigures?.[index]?.value;
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={STRINGS.row(label, value, previousValue)}
              style={[styles.row, styles.figure, index > 0 && styles.divided]}
            >
              <AppText color="textSecondary" style={labelStyle}>
                {label}
              </AppText>
              <AppText variant="label" isTabular style={valueStyle}>
                {value}
              </AppText>
              {previousValue !== undefined && (
                <AppText color="textTertiary" isTabular style={valueStyle}>
                  {previousValue}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      {previousStatistics && (
        <AppText variant="caption" color="textTertiary" style={styles.footnote}>
          {STRINGS.previousDates(
            formatDateRange(getCleanseWindow(previousStatistics.cleanse), currentDate),
          )}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  figure: { paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  value: { minWidth: 72, textAlign: 'right' },
  footnote: { paddingBottom: SPACING.sm },
}));
