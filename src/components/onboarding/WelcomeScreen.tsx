import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { SPACING } from '@/constants/tokens';
import { useStartForm } from '@/hooks/forms/useStartForm';
import { useUpdateSettings } from '@/hooks/queries/useSettings';

import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Mascot } from '../common/Mascot';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { Disclaimer } from './Disclaimer';
import { StartFormFields } from './StartFormFields';
import { SuitabilitySheet } from './SuitabilitySheet';

const MASCOT_SHARE_OF_WINDOW = 0.155;

export function WelcomeScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const { control, unitSystem, submit } = useStartForm();
  const updateSettings = useUpdateSettings();
  const [isSuitabilityOpen, setIsSuitabilityOpen] = useState(false);

  // The buttons scroll with the page and follow the disclaimer, so that it is seen first.
  return (
    <Screen hasBottomInset>
      <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Mascot height={height * MASCOT_SHARE_OF_WINDOW} />
          <AppText role="heading" variant="display">
            {COMMON_STRINGS.appName}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {ONBOARDING_STRINGS.tagline}
          </AppText>
        </View>
        <StartFormFields control={control} />
        <Disclaimer onShowDetails={() => setIsSuitabilityOpen(true)} />
        <Button label={ONBOARDING_STRINGS.start} onPress={submit} />
        <View style={styles.secondaryActions}>
          <Button
            label={ONBOARDING_STRINGS.skip}
            variant="text"
            size="small"
            onPress={() => updateSettings({ unitSystem, onboarded: true })}
          />
          <RestoreBackupButton />
        </View>
      </ScrollContent>
      {isSuitabilityOpen && <SuitabilitySheet onClose={() => setIsSuitabilityOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.md,
  },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
