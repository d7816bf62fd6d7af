import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './useAnnouncement';

test('useChangeAnnouncement speaks a changed text and not the initial one', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '2 servings' });

  rerender('3 servings');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['3 servings'],
  ]);
});
