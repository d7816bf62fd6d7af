import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WIDTH = 370;

/** True when a row fits only in its compact form. False for large text, which stacks the row. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return !useIsLargeText() && width / fontScale < MIN_REGULAR_WIDTH;
}
