import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING, type ColorToken } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  color?: ColorToken;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  icon = 'information-circle',
  color = 'accent',
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.control,
  },
  content: { flex: 1, alignItems: 'flex-start', paddingTop: 1 },
}));
