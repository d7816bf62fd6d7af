import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';
import { SuitabilityText } from './SuitabilityText';

interface SuitabilitySheetProps {
  onClose: () => void;
}

export function SuitabilitySheet({ onClose }: SuitabilitySheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title={ONBOARDING_STRINGS.suitability}
      isFullHeight
      footer={<Button label={COMMON_STRINGS.done} variant="secondary" onPress={sheet.close} />}
    >
      <SuitabilityText />
    </Sheet>
  );
}
