import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_PADDING, SPACING } from '@/constants/tokens';

interface CardWidth {
  outerWidth: number;
  /** Inside the card's border and padding. */
  innerWidth: number;
}

const CARD_BORDER_WIDTH = 1;

/** The width of a full-width card. Unlike `onLayout`, it lets a chart draw in its first frame. */
export function useCardWidth(): CardWidth {
  const outerWidth = Math.min(useWindowDimensions().width - 2 * PAGE_PADDING, MAX_CONTENT_WIDTH);
  return { outerWidth, innerWidth: outerWidth - 2 * (SPACING.lg + CARD_BORDER_WIDTH) };
}
