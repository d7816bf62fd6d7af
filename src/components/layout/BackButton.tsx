import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { IconButton } from '../common/IconButton';
import { goBack } from './goBack';

interface BackButtonProps {
  variant?: 'filled' | 'onImage';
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
