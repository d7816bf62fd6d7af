import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import { SPACING } from '@/constants/tokens';
import {
  useDismissPreferencesPrompt,
  useIsPreferencesPromptPending,
} from '@/hooks/queries/useFoodPreferences';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { showSnackbar } from '@/store/snackbarStore';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { pageStyles } from '../layout/pageStyles';

const STRINGS = FOOD_PREFERENCES_STRINGS.prompt;

/** Renders nothing once the offer has been accepted or dismissed. */
export function PreferencesPromptCard(): ReactElement | null {
  const isPending = useIsPreferencesPromptPending();
  const isLargeText = useIsLargeText();
  const dismissPrompt = useDismissPreferencesPrompt();
  if (!isPending) return null;

  async function acceptOffer(): Promise<void> {
    router.navigate(ROUTES.foodPreferences);
    await dismissPrompt();
  }

  async function declineOffer(): Promise<void> {
    if (await dismissPrompt()) showSnackbar({ text: STRINGS.dismissed });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        {!isLargeText && <IconTile icon="options" />}
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {STRINGS.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {STRINGS.message}
          </AppText>
        </View>
      </View>
      <View style={pageStyles.wrappingRow}>
        <Button label={STRINGS.accept} size="small" onPress={acceptOffer} style={styles.button} />
        <Button
          label={STRINGS.dismiss}
          variant="secondary"
          size="small"
          onPress={declineOffer}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
