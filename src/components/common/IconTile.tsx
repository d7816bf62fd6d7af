import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, type ColorToken } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorToken;
  size?: number;
}

export function IconTile({
  icon,
  color = 'accent',
  size = MIN_TOUCH_SIZE,
}: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.controlOverlay,
  },
}));
