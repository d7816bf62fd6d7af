import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface LinkRowProps {
  route: string;
  icon: IconName;
  color?: ColorToken;
  title: string;
  subtitle?: string;
}

/** A row with an icon tile that opens another screen. */
export function LinkRow({ route, icon, color, title, subtitle }: LinkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => router.navigate(route)}
    />
  );
}
