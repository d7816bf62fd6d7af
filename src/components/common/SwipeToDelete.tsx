import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { DURATIONS_MS, MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** Resolves to false when the delete failed, which slides the row back. */
  onDelete: () => Promise<boolean>;
  /** Spread the argument on the row's control: it offers the swipe as a screen-reader action. */
  children: (deleteActionProps: AccessibilityProps) => ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const SLIDE_TIMING = { duration: DURATIONS_MS.medium };

/** One pan gesture per row. `ReanimatedSwipeable` mounts two gestures and both action panels. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [wasSwiped, setWasSwiped] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const deleteRow = useExclusiveAction(async () => {
    const isDeleted = await onDelete();
    if (isDeleted) haptics.playEffect('impact');
    else offset.set(withTiming(0, SLIDE_TIMING));
  });

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setWasSwiped, true))
    .onUpdate((event) => offset.set(Math.min(event.translationX, 0)))
    .onEnd((event, isCompleted) => {
      const shouldDelete = isCompleted && event.translationX < -DELETE_DISTANCE;
      offset.set(withTiming(shouldDelete ? -MAX_CONTENT_WIDTH : 0, SLIDE_TIMING));
      if (shouldDelete) scheduleOnRN(deleteRow);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {wasSwiped && (
          <View aria-hidden style={styles.action}>
            <Icon name="trash" color="onTint" />
            <AppText variant="label" color="onTint">
              {COMMON_STRINGS.delete}
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.row, rowStyle]}>
          {children({
            accessibilityActions: [{ name: 'delete', label: COMMON_STRINGS.delete }],
            onAccessibilityAction: ({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') deleteRow();
            },
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  row: { backgroundColor: colors.card },
  action: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
