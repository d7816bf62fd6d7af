import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, THEME_COLORS } from '@/constants/tokens';

import { Mascot } from '../common/Mascot';
import { ConfettiPiece } from './ConfettiPiece';

const PIECE_COUNT = 22;
/** From the dark theme in both themes: the light theme's are text colours, and look dull. */
const PIECE_COLORS = ['success', 'workout', 'favourite', 'water', 'accent'] as const;
const PIECE_DISTANCES = [118, 86, 102];

/** The fully grown mascot in one burst of confetti. With reduced motion the confetti is still. */
export function Celebration(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const burst = withTiming(1, { duration: DURATIONS_MS.long, easing: Easing.out(Easing.back()) });
    progress.set(withDelay(DURATIONS_MS.long, burst));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece
          key={index}
          progress={progress}
          angleRadians={(2 * Math.PI * index) / PIECE_COUNT}
          distance={PIECE_DISTANCES[index % PIECE_DISTANCES.length] ?? 0}
          color={THEME_COLORS.dark[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'accent']}
        />
      ))}
      <Mascot height={140} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
