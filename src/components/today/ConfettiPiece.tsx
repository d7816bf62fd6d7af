import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface ConfettiPieceProps {
  /** 0 at the centre, 1 at the resting position. */
  progress: SharedValue<number>;
  angleRadians: number;
  distance: number;
  color: string;
}

const VERTICAL_SCALE = 0.58;

export function ConfettiPiece({
  progress,
  angleRadians,
  distance,
  color,
}: ConfettiPieceProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.cos(angleRadians) * distance * progress.get() },
      { translateY: Math.sin(angleRadians) * distance * VERTICAL_SCALE * progress.get() },
      { rotate: `${angleRadians * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 12, height: 6, borderRadius: 3 },
});
