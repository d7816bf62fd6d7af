import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { DURATIONS_MS, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { dismissSnackbar, type SnackbarMessage } from '@/store/snackbarStore';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SnackbarProps {
  message: SnackbarMessage;
}

const ENTERING = FadeInDown.duration(DURATIONS_MS.medium);

export function Snackbar({ message }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  useAnnouncement(message.undo ? COMMON_STRINGS.undoAvailable(message.text) : message.text);

  const undo = useExclusiveAction(async () => {
    const isUndone = await message.undo?.();
    if (!isUndone) return;
    haptics.playEffect('success');
    dismissSnackbar(message);
  });

  return (
    <Animated.View entering={ENTERING} role="status" style={styles.snackbar}>
      {message.isError && <Icon name="alert-circle" color="onSnackbar" />}
      <AppText color="onSnackbar" style={styles.text}>
        {message.text}
      </AppText>
      {message.undo && (
        <Touchable aria-label={COMMON_STRINGS.undo} onPress={undo} style={styles.undoButton}>
          <AppText variant="label" color="onSnackbarAccent">
            {COMMON_STRINGS.undo}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colors.snackbar,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: 14 },
  undoButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
