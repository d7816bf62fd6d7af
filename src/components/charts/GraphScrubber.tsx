import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADII } from '@/constants/tokens';
import type { Coordinate } from '@/domain/chartGeometry';
import { createThemedStyles } from '@/hooks/useTheme';

import { PLOT_MARGINS } from './chartLayout';

interface GraphScrubberProps {
  marker: Coordinate;
  hasGuideLine: boolean;
  /** Called with the x coordinate of a tap, and repeatedly during a horizontal drag. */
  onScrub: (x: number) => void;
  /** The graph. */
  children: ReactNode;
}

const DRAG_THRESHOLD = 8;
const MARKER_SIZE = 14;

/** The drag fails on vertical movement, which leaves that touch to the page's scroll view. */
export function GraphScrubber({
  marker,
  hasGuideLine,
  onScrub,
  children,
}: GraphScrubberProps): ReactElement {
  const styles = useStyles();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onScrub(x));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onScrub(x));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        {hasGuideLine && <View style={[styles.guideLine, { left: marker.x }]} />}
        <View style={[styles.marker, { left: marker.x, top: marker.y }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  guideLine: {
    position: 'absolute',
    top: PLOT_MARGINS.top,
    bottom: PLOT_MARGINS.bottom,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.textTertiary,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
