import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPreferencesSummary } from '@/constants/strings/foodPreferences';
import { useFoodPreferences } from '@/hooks/queries/useFoodPreferences';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function PreferencesSummary(): ReactElement {
  const preferences = useFoodPreferences();
  return (
    <View style={styles.summary}>
      <Icon name="checkmark-circle" size={16} color="success" />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {preferences && formatPreferencesSummary(preferences)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 18 },
  text: { flex: 1 },
});
