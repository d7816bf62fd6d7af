import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { DURATIONS_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface SheetPanelProps {
  isClosing: boolean;
  isFullHeight: boolean;
  onDismiss: () => void;
  /** The area that can be dragged down. */
  header: ReactNode;
  children: ReactNode;
}

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_DISMISS_DISTANCE = 90;

/** The backdrop and the sliding panel of a sheet, animated on the UI thread. */
export function SheetPanel({
  isClosing,
  isFullHeight,
  onDismiss,
  header,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      isClosing
        ? withTiming(0, { duration: DURATIONS_MS.short, easing: Easing.in(Easing.quad) })
        : withTiming(1, { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) }),
    );
  }, [isClosing, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DRAG_DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      dragDistance.set(withTiming(0, { duration: DURATIONS_MS.long }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.md }]}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={COMMON_STRINGS.closeSheet}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, SPACING.md) },
          isFullHeight && styles.fullHeight,
          isClosing && styles.closing,
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1, maxHeight: 720 },
  // A second tap on "Save" during the exit animation must not write again.
  closing: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.controlOverlay,
  },
}));
