import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';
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

const DELETE_THRESHOLD = 96;

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  const deleteRow = useExclusiveAction(async () => {
    const isDeleted = await onDelete();
    if (isDeleted) haptics.playEffect('impact');
    else swipeableRef.current?.close();
  });

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableWillOpen={deleteRow}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" color="onTint" />
          <AppText variant="label" color="onTint">
            {COMMON_STRINGS.delete}
          </AppText>
        </View>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: COMMON_STRINGS.delete }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteRow();
        },
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
