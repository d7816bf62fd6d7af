import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

import { SPACING } from '@/constants/tokens';

const FIELD_BOTTOM_MARGIN = SPACING.lg;

function scrollToFocusedField(scrollView: ScrollView): void {
  const field = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!field || !viewport?.contains(field)) return;
  const overlap =
    field.getBoundingClientRect().bottom +
    FIELD_BOTTOM_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (overlap > 0) scrollView.scrollTo({ y: viewport.scrollTop + overlap });
}

/**
 * Returns the ref for a `ScrollView` that the keyboard shrinks. Android's scroll view keeps its
 * focused field visible on a resize; on iOS the field would be clipped.
 */
export function useKeyboardScrollRef(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedField(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
