import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DURATIONS_MS } from '@/constants/tokens';

export interface SheetController {
  isClosing: boolean;
  /**
   * Plays the exit animation, then calls `onClose`. Await it before navigating: iOS cannot present
   * anything beside an open modal.
   */
  close: () => Promise<void>;
}

/** A sheet is open while it is mounted; `onClose` tells its owner to unmount it. */
export function useSheet(onClose: () => void): SheetController {
  const [isClosing, setIsClosing] = useState(false);

  async function close(): Promise<void> {
    // Android hides the keyboard through the field's window, which is gone after the unmount.
    Keyboard.dismiss();
    setIsClosing(true);
    await new Promise((resolve) => setTimeout(resolve, DURATIONS_MS.short));
    onClose();
  }

  return { isClosing, close };
}
