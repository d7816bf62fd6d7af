import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_PADDING, SPACING } from '@/constants/tokens';

export const pageStyles = StyleSheet.create({
  /** The centred, padded column that every screen's content aligns to. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * PAGE_PADDING,
    paddingHorizontal: PAGE_PADDING,
  },
  /** Chips or tiles in a row that wraps. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
