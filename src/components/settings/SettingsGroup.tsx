import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { GroupLabel } from '../common/GroupLabel';
import { RowGroup } from '../common/RowGroup';

interface SettingsGroupProps {
  label: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ label, footnote, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <GroupLabel>{label}</GroupLabel>
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <AppText variant="footnote" color="textTertiary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
