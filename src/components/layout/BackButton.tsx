import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { IconButton } from '../common/IconButton';

interface BackButtonProps {
  variant?: 'filled' | 'onImage';
}

function goBack(): void {
  // A screen opened from a link can be the only one in its stack.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: BackButtonProps): ReactElement {
  return (
    <IconButton
      icon="chevron-back"
      label={COMMON_STRINGS.back}
      variant={variant}
      onPress={goBack}
    />
  );
}
