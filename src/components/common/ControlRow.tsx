import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface ControlRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** Set to false inside a container that is already padded, such as a sheet. */
  isInset?: boolean;
  children: ReactNode;
}

/** A label with its control beside it; the control wraps below when they do not fit. */
export function ControlRow({
  label,
  hint,
  error,
  isInset = true,
  children,
}: ControlRowProps): ReactElement {
  return (
    <View style={[styles.container, isInset && styles.inset]}>
      <View style={styles.row}>
        <View style={styles.label}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="footnote" color="textTertiary">
              {hint}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
