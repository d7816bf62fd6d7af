import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useKeyboardScrollRef } from '@/hooks/useKeyboardScrollRef';

import { pageStyles } from './pageStyles';

export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useKeyboardScrollRef();
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[pageStyles.column, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xxxl },
});
