import { useState, type ReactElement } from 'react';

import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { useStartForm } from '@/hooks/forms/useStartForm';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';
import { Disclaimer } from './Disclaimer';
import { StartFormFields } from './StartFormFields';
import { SuitabilityText } from './SuitabilityText';

interface StartCleanseSheetProps {
  /** Called after the sheet has closed. */
  onStarted?: () => void;
  onClose: () => void;
}

export function StartCleanseSheet({ onStarted, onClose }: StartCleanseSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [isSuitabilityShown, setIsSuitabilityShown] = useState(false);
  const { control, isDirty, submit } = useStartForm(async () => {
    await sheet.close();
    onStarted?.();
  });

  return (
    <Sheet
      controller={sheet}
      title={ONBOARDING_STRINGS.sheetTitle}
      subtitle={ONBOARDING_STRINGS.sheetSubtitle}
      hasUnsavedChanges={isDirty}
      footer={<Button label={ONBOARDING_STRINGS.start} onPress={submit} />}
    >
      <StartFormFields control={control} />
      <Disclaimer onShowDetails={() => setIsSuitabilityShown(!isSuitabilityShown)} />
      {isSuitabilityShown && <SuitabilityText />}
    </Sheet>
  );
}
