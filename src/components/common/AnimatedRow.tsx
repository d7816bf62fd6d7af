import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';

interface AnimatedRowProps {
  children: ReactNode;
}

const ENTERING = FadeIn.duration(DURATIONS_MS.medium);
const EXITING = FadeOut.duration(DURATIONS_MS.short);
const LAYOUT = LinearTransition.duration(DURATIONS_MS.medium);

/** Fades a row in and out. Reanimated skips the animation when the system reduces motion. */
export function AnimatedRow({ children }: AnimatedRowProps): ReactElement {
  return (
    <Animated.View entering={ENTERING} exiting={EXITING} layout={LAYOUT}>
      {children}
    </Animated.View>
  );
}
