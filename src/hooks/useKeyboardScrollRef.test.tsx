import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type HostInstance, type ScrollView } from 'react-native';

import { useKeyboardScrollRef } from './useKeyboardScrollRef';

/** Jest has no layout. The viewport ends at y = 400 and is scrolled by 30. */
function showKeyboard({ fieldBottom, isInside }: { fieldBottom: number; isInside: boolean }) {
  const field = { getBoundingClientRect: () => ({ bottom: fieldBottom }) };
  const viewport = {
    scrollTop: 30,
    contains: () => isInside,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as HostInstance);
  const scrollViewRef = renderHook(useKeyboardScrollRef).result.current;
  scrollViewRef.current = scrollView as unknown as ScrollView;
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return { scrollTo: scrollView.scrollTo };
}

test('scrolls a clipped field into view, with a margin', () => {
  const { scrollTo } = showKeyboard({ fieldBottom: 500, isInside: true });

  expect(scrollTo.mock.calls).toEqual([[{ y: 146 }]]);
});

test('does not scroll for a visible field', () => {
  const { scrollTo } = showKeyboard({ fieldBottom: 300, isInside: true });

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll for a field in another view', () => {
  const { scrollTo } = showKeyboard({ fieldBottom: 500, isInside: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
