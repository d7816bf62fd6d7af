import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { TODAY_STRINGS } from '@/constants/strings/today';

import { IconButton } from '../common/IconButton';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon="settings-outline"
      label={TODAY_STRINGS.settings}
      onPress={() => router.navigate(ROUTES.settings)}
    />
  );
}
