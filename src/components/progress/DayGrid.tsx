import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ROUTES } from '@/constants/routes';
import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createArcPath, type Coordinate } from '@/domain/chartGeometry';
import {
  CLEANSE_WEEK_COUNT,
  DAYS_PER_WEEK,
  getCleanseWeekNumber,
  getLastLoggableDayNumber,
} from '@/domain/cleanse';
import type { CleanseStatistics } from '@/domain/cleanseStatistics';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import { useCardWidth } from '@/hooks/useCardWidth';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';

interface DayGridProps {
  statistics: CleanseStatistics;
}

const STRINGS = PROGRESS_STRINGS.grid;
const ROW_HEIGHT = 46;
const RING_INSET = 5;
const RING_STYLE = { fill: 'none', strokeWidth: 3.5, strokeLinecap: 'round' } as const;
/** A larger day number would not fit inside its ring. */
const MAX_DAY_FONT_SCALE = 1.3;

/** The rings of all 28 days are three paths in one SVG, behind the cells. */
export function DayGrid({ statistics: { cleanse, days } }: DayGridProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { outerWidth, innerWidth } = useCardWidth();
  const lastDayNumber = getLastLoggableDayNumber(cleanse, useCurrentDate());
  // On a narrow phone the grid extends into the card's padding, to keep its cells large enough.
  const gridWidth = Math.max(innerWidth, Math.min(outerWidth, DAYS_PER_WEEK * MIN_TOUCH_SIZE));
  const cellWidth = gridWidth / DAYS_PER_WEEK;
  const gridSize = { width: gridWidth, height: CLEANSE_WEEK_COUNT * ROW_HEIGHT };
  const radius = Math.min(cellWidth, ROW_HEIGHT) / 2 - RING_INSET;

  function getCenter(dayNumber: number): Coordinate {
    return {
      x: (((dayNumber - 1) % DAYS_PER_WEEK) + 0.5) * cellWidth,
      y: (getCleanseWeekNumber(dayNumber) - 0.5) * ROW_HEIGHT,
    };
  }

  const trackPaths = days.map(({ dayNumber }) => createArcPath(getCenter(dayNumber), radius));
  const mealPaths = days.map(({ dayNumber, eatenSlotCount }) =>
    createArcPath(getCenter(dayNumber), radius, eatenSlotCount / MEAL_SLOTS.length),
  );
  const currentDayPath =
    cleanse.status === 'active' ? createArcPath(getCenter(lastDayNumber), radius - 4) : '';

  return (
    <Card style={styles.card}>
      <CardHeading
        title={STRINGS.title}
        detail={lastDayNumber > 0 ? STRINGS.hint : STRINGS.plannedHint}
      />
      <View style={[styles.grid, gridSize]}>
        <Svg {...gridSize} aria-hidden>
          <Path d={trackPaths.join('')} stroke={colors.controlOverlay} {...RING_STYLE} />
          <Path d={mealPaths.join('')} stroke={colors.success} {...RING_STYLE} />
          <Path d={currentDayPath} fill={colors.primary} />
        </Svg>
        {days.map(({ dayNumber, eatenSlotCount }) => {
          const { x, y } = getCenter(dayNumber);
          const frame = { left: x - cellWidth / 2, top: y - ROW_HEIGHT / 2, width: cellWidth };
          const isCurrentDay = cleanse.status === 'active' && dayNumber === lastDayNumber;
          const isLoggable = dayNumber <= lastDayNumber;
          const number = (
            <AppText
              variant={isLoggable ? 'smallLabel' : 'footnote'}
              color={isCurrentDay ? 'onPrimary' : isLoggable ? 'text' : 'textTertiary'}
              maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            >
              {dayNumber}
            </AppText>
          );
          return isLoggable ? (
            <Pressable
              key={dayNumber}
              role="button"
              aria-label={STRINGS.day(dayNumber, eatenSlotCount)}
              onPress={() => router.navigate(ROUTES.cleanseDay(cleanse.id, dayNumber))}
              style={({ pressed }) => [styles.cell, frame, pressed && styles.pressed]}
            >
              {number}
            </Pressable>
          ) : (
            <View key={dayNumber} aria-hidden style={[styles.cell, frame]}>
              {number}
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        {STRINGS.legend}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  grid: { alignSelf: 'center' },
  cell: {
    position: 'absolute',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  pressed: { backgroundColor: colors.controlOverlay },
}));
