import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PRIMARY_GLOW, RADII, SPACING, type ColorToken } from '@/constants/tokens';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Starts with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onTint',
  text: 'accent',
  destructiveText: 'error',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  const handlePress = useExclusiveAction(onPress);
  // A large label needs the whole width, and would leave the icon stranded when it wraps.
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.primary, colors.primaryGradientEnd]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.gradient}
        />
      )}
      {icon && !isLargeText && (
        <Icon name={icon} size={size === 'large' ? 20 : 18} color={LABEL_COLORS[variant]} />
      )}
      <AppText
        variant={size === 'large' ? 'subheading' : 'label'}
        color={LABEL_COLORS[variant]}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  large: { minHeight: 54, paddingHorizontal: SPACING.xxl },
  medium: { minHeight: 48, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary, boxShadow: PRIMARY_GLOW },
  secondary: { backgroundColor: colors.controlOverlay },
  destructive: { backgroundColor: colors.error },
  text: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  destructiveText: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADII.round },
  label: { flexShrink: 1 },
}));
