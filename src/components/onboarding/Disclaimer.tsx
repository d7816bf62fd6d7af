import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

interface DisclaimerProps {
  /** Opens the full list of who should not start. */
  onShowDetails: () => void;
}

export function Disclaimer({ onShowDetails }: DisclaimerProps): ReactElement {
  return (
    <View style={styles.disclaimer}>
      <Icon name="information-circle-outline" size={18} color="textTertiary" />
      <View style={styles.text}>
        <AppText variant="footnote" color="textTertiary">
          {ONBOARDING_STRINGS.disclaimer}
        </AppText>
        <Button
          label={ONBOARDING_STRINGS.suitability}
          variant="text"
          size="small"
          onPress={onShowDetails}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  text: { flex: 1, alignItems: 'flex-start' },
});
