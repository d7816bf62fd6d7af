import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADII, type ColorToken } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Names the action, such as "Previous day". */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain' | 'onImage';
  color?: ColorToken;
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = 'text',
  isDisabled = false,
  isChecked,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  filled: { backgroundColor: colors.controlOverlay },
  plain: { backgroundColor: 'transparent' },
  onImage: { backgroundColor: colors.imageOverlay },
}));
