import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through the screen reader when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Speaks `text` when it changes, but not when it first appears. iOS has no `aria-live`. */
export function useChangeAnnouncement(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
