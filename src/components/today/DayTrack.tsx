import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { CLEANSE_DAY_NUMBERS, DAYS_PER_WEEK } from '@/domain/cleanse';
import { createThemedStyles } from '@/hooks/useTheme';

interface DayTrackProps {
  viewedDayNumber: number;
  currentDayNumber: number;
}

/** Decorative: the title above it gives the same day in words. */
export function DayTrack({ viewedDayNumber, currentDayNumber }: DayTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {CLEANSE_DAY_NUMBERS.map((dayNumber) => (
        <View
          key={dayNumber}
          style={[
            styles.day,
            dayNumber > 1 && dayNumber % DAYS_PER_WEEK === 1 && styles.firstOfWeek,
            dayNumber <= currentDayNumber && styles.reached,
            dayNumber === viewedDayNumber && styles.viewed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', alignItems: 'center', gap: 2, height: SPACING.md },
  day: { flex: 1, height: 6, borderRadius: RADII.round, backgroundColor: colors.controlOverlay },
  firstOfWeek: { marginLeft: 6 },
  reached: { backgroundColor: colors.success },
  viewed: { height: SPACING.md, borderRadius: SPACING.xs, backgroundColor: colors.text },
}));
